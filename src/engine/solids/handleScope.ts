interface Handle {
  delete(): void;
}

/** Registers a WebAssembly handle for deletion, and returns it. */
export type TrackHandle = <Tracked extends Handle>(handle: Tracked) => Tracked;

/** Runs `action`, then deletes every handle that it tracked, also when it throws. */
export function runWithHandles<Result>(action: (trackHandle: TrackHandle) => Result): Result {
  const handles: Handle[] = [];
  try {
    return action((handle) => {
      handles.push(handle);
      return handle;
    });
  } finally {
    handles.forEach((handle) => handle.delete());
  }
}
