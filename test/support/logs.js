import { test } from '@playwright/test';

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

const print = process.stderr.write.bind(process.stderr);

/** Says that this test makes server code log such a failure on purpose, which is then not printed. */
export function expectLogs(pattern) {
  const info = test.info();
  // A test has no duration until it ends.
  process.stderr.write = (text, ...rest) =>
    (info.duration === 0 && pattern.test(text)) || print(text, ...rest);
}
