export const pickedBytes = async ({ file }) => new Uint8Array(await file.arrayBuffer());
