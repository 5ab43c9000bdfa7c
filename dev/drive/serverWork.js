import { mock } from 'node:test';
import { sumOf } from '@muster/domain/lists';
import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

const READERS = [
  [Query, 'count'],
  [Firestore, 'getAll'],
  [Query, 'get'],
  [Transaction, 'get'],
  [Transaction, 'getAll'],
];
const WRITERS = ['create', 'set', 'update', 'delete'].map((name) => [WriteBatch, name]);

const spyOn = (methods) => methods.map(([type, name]) => mock.method(type.prototype, name).mock);

/** The `{ reads, writes }` that server code is billed for when it runs in this process. */
export async function countServerWork(work) {
  const [readers, writers] = [READERS, WRITERS].map(spyOn);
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

/** How many queries and fetches by id `work` sends from this process, each a round trip. */
export async function countFetches(work) {
  const readers = spyOn(READERS);
  try {
    await work();
    return sumOf(readers, (spy) => spy.callCount());
  } finally {
    mock.reset();
  }
}
