/** Runs `load`, and returns the memory of the WebAssembly module that it instantiates from bytes. */
export async function observeWasmMemory(load: () => Promise<unknown>): Promise<WebAssembly.Memory> {
  const { instantiate } = WebAssembly;
  const exportedValues: unknown[] = [];
  WebAssembly.instantiate = (async (bytes: BufferSource, imports?: WebAssembly.Imports) => {
    const source = await instantiate(bytes, imports);
    exportedValues.push(...Object.values(source.instance.exports));
    return source;
  }) as typeof instantiate;
  try {
    await load();
  } finally {
    WebAssembly.instantiate = instantiate;
  }
  const memory = exportedValues.find((value) => value instanceof WebAssembly.Memory);
  if (!memory) {
    throw new Error('load instantiated no module that exports a memory');
  }
  return memory;
}
