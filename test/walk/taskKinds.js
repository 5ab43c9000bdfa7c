import { button, row, tab } from '../../dev/drive/app.js';
import { pickPeople } from './support/screen.js';

const task = {
  name: 'task',
  collection: () => 'tasks',
  list: () => '/tasks',
  showList: (page) => tab(page, 'Created by me').click(),
  form: () => '/new-task',
  fields: { title: 'Title', description: 'Description' },
  prepare: (page) => pickPeople(page, 'Assignees', 'Joe'),
  submit: /^(Assign|Save) task$/,
  hasPage: true,
  edit: (page) => button(page, 'Edit').click(),
  by: ['max'],
};

/** Rows of `KINDS`. */
export const TASK_KINDS = [
  task,
  {
    ...task,
    name: 'series',
    collection: () => 'taskSeries',
    sharesFormWith: 'task',
    rowText: ({ index }) => new RegExp(`series-max${index}-.*Every day`),
    async prepare(page) {
      await page.getByRole('checkbox', { name: 'It repeats' }).check();
      await pickPeople(page, 'Assignees', 'Everyone');
    },
  },
  {
    name: 'answer',
    collection: () => 'taskParts',
    list: ({ taskId }) => `/tasks/${taskId}`,
    hasOneForm: true,
    fields: { problem: 'Problem' },
    submit: 'Save',
    hasNoRow: true,
    edit: (page, listed, token) =>
      button(page, `Report a problem: Point ${token.match(/\d+/)}`).click(),
    recordsIn: (rows) => rows.flatMap(({ answers }) => Object.values(answers)),
    by: ['eve'],
  },
  {
    name: 'todo',
    collection: ({ maxId }) => `members/${maxId}/todos`,
    list: () => '/to-dos',
    fields: { text: 'New to-do' },
    submit: 'Add the to-do',
    isInline: true,
    edit: (page, listed, token) => row(page, `Edit: ${token}`).click(),
    whenEdited: { fields: { text: 'To-do' }, submit: 'Save', isInline: false },
    by: ['max'],
  },
];
