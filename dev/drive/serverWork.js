import { mock } from 'node:test';
import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

const READERS = [
  [Query, 'count'],
  [Firestore, 'getAll'],
  [Query, 'get'],
  [Transaction, 'get'],
  [Transaction, 'getAll'],
];
const WRITERS = ['create', 'set', 'update', 'delete'].map((name) => [WriteBatch, name]);

/** The `{ reads, writes }` that server code is billed for when it runs in this process. */
export async function countServerWork(work) {
  const [readers, writers] = [READERS, WRITERS].map((methods) =>
    methods.map(([type, name]) => mock.method(type.prototype, name).mock),
  );
  try {
    await work();
    const answers = await Promise.all(
      readers.flatMap(({ calls }) => calls.map(({ result }) => result)),
    );
    return {
      reads: answers.reduce((sum, answer) => sum + (answer.length || answer.size || 1), 0),
      writes: writers.reduce((sum, spy) => sum + spy.callCount(), 0),
    };
  } finally {
    mock.reset();
  }
}
