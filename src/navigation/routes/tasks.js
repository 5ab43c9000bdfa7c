export default [
  { name: 'Tasks', path: 'tasks', isList: true },
  { name: 'Task', path: 'tasks/:taskId', list: 'Tasks' },
  { name: 'NewTask', path: 'new-task', list: 'Tasks' },
  { name: 'EditTask', path: 'tasks/:taskId/edit', list: 'Tasks' },
];
