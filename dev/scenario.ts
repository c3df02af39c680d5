/** The conditions that the preview simulates. Each field comes from the query parameter it names. */
export interface Scenario {
  /** `camera`: `prompt` grants access when asked, `prompt-denied` refuses it, and `prompt-dismissed` does neither. */
  readonly camera:
    'granted' | 'prompt' | 'prompt-denied' | 'prompt-dismissed' | 'denied' | 'failing';
  /** `photo`: what the camera sees first. */
  readonly photo: 'bracket' | 'gasket' | 'paper' | 'no-reference';
  readonly tilt: 'settling' | 'level' | 'tilted' | 'absent';
  readonly storage: 'available' | 'full';
  /** `database`: its state at launch. */
  readonly database: 'intact' | 'newer' | 'unreadable' | 'full';
  /** `settings`: `crashing` throws while Settings renders, which shows the error boundary. */
  readonly settings: 'working' | 'crashing';
  readonly engine: 'available' | 'unavailable' | 'no-webassembly' | 'slow';
  /** `sharing`: the outcome of Save to files and Share. */
  readonly sharing: 'completed' | 'cancelled' | 'failing';
  /** `store`: the store account, or a fault of a free account's store. */
  readonly store: 'free' | 'pro' | 'pro-undated' | 'failing' | 'slow';
  readonly purchase: 'purchased' | 'pending' | 'cancelled' | 'refused';
  /** `allowance`: how much of today's free allowance is left at launch. */
  readonly allowance: 'available' | 'last' | 'used';
  /** `consent`: what the ad network says about consent. `failing` cannot load its form. */
  readonly consent: 'granted' | 'not-required' | 'failing';
  readonly network: 'online' | 'offline';
  /** `download`: how a model file arrives. */
  readonly download: 'intact' | 'slow' | 'damaged';
  /** `locale`: a BCP 47 tag that replaces the browser's languages. */
  readonly locale: string | null;
  /** `text`: `large` is the phone's 200% text size. */
  readonly text: 'standard' | 'large';
}

/** Parses a query string. The first choice of each parameter is its default. */
export function parseScenario(query: string): Scenario {
  const parameters = new URLSearchParams(query);

  function parseChoice<Choice extends string>(name: string, choices: readonly Choice[]): Choice {
    const value = parameters.get(name) ?? choices[0];
    const choice = choices.find((candidate) => candidate === value);
    if (choice === undefined) {
      throw new RangeError(`${name} must be one of ${choices.join(', ')}, received "${value}"`);
    }
    return choice;
  }

  return {
    camera: parseChoice('camera', [
      'granted',
      'prompt',
      'prompt-denied',
      'prompt-dismissed',
      'denied',
      'failing',
    ]),
    photo: parseChoice('photo', ['bracket', 'gasket', 'paper', 'no-reference']),
    tilt: parseChoice('tilt', ['settling', 'level', 'tilted', 'absent']),
    storage: parseChoice('storage', ['available', 'full']),
    database: parseChoice('database', ['intact', 'newer', 'unreadable', 'full']),
    settings: parseChoice('settings', ['working', 'crashing']),
    engine: parseChoice('engine', ['available', 'unavailable', 'no-webassembly', 'slow']),
    sharing: parseChoice('sharing', ['completed', 'cancelled', 'failing']),
    store: parseChoice('store', ['free', 'pro', 'pro-undated', 'failing', 'slow']),
    purchase: parseChoice('purchase', ['purchased', 'pending', 'cancelled', 'refused']),
    allowance: parseChoice('allowance', ['available', 'last', 'used']),
    consent: parseChoice('consent', ['granted', 'not-required', 'failing']),
    network: parseChoice('network', ['online', 'offline']),
    download: parseChoice('download', ['intact', 'slow', 'damaged']),
    locale: parameters.get('locale'),
    text: parseChoice('text', ['standard', 'large']),
  };
}
