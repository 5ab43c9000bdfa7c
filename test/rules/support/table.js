import { readdirSync } from 'node:fs';

const folder = new URL('../table/', import.meta.url);
const areas = await Promise.all(readdirSync(folder).map((name) => import(new URL(name, folder))));

/**
 * Who may do what. Every operation is tried as every kind of person, and only those listed may pass.
 *
 * - `name`, `path`, `fields`: the document. With no `fields`, it is one that the world already has.
 * - `isMissing`: the document is not stored.
 * - `given`: other documents that it needs, by path.
 * - `people`: fields of the members' own, by kind, such as `duties` or `departmentId`.
 * - `where`: the filters of the list query.
 * - `change`: what an update writes.
 * - `get`, `list`, `create`, `update`, `delete`: who is allowed. `read` stands for the first two.
 * - `takesAnyFormat`: an app of another format may write it too.
 * - `badCreates`, `badUpdates`: fields that each, alone, spoil an allowed write.
 *
 * An update is also tried with each field outside `change` altered, unless it is in `alsoEditable`.
 */
export const TABLE = areas.flatMap((area) => area.default);

export const collectionOf = (path) => path.split('/').at(-2) ?? 'companies';
