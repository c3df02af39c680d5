import { FakeAdService } from '../FakeAdService';
import type { Scenario } from '../scenario';
import { browserAdDialogs } from './browserAdDialogs';

async function failConsentForm(): Promise<boolean> {
  throw new Error('Simulated failure: the scenario has consent=failing');
}

export function createScenarioAds(consent: Scenario['consent']): FakeAdService {
  const service = new FakeAdService(
    consent === 'failing'
      ? { ...browserAdDialogs, askForConsent: failConsentForm }
      : browserAdDialogs,
  );
  service.consentStatus = { ...service.consentStatus, canChange: consent !== 'not-required' };
  return service;
}
