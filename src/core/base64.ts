/** File content as base64 text: the form in which native file calls and the engine exchange it. */
export type Base64 = string;
