/** Resolves to all that `work` wrote to this process's output, where the server's logger writes. */
export async function logsOf(work) {
  const streams = [process.stdout, process.stderr].map((stream) => [stream, stream.write]);
  let output = '';
  for (const [stream] of streams) stream.write = (text) => Boolean((output += text));
  try {
    await work();
  } finally {
    for (const [stream, write] of streams) stream.write = write;
  }
  return output;
}
