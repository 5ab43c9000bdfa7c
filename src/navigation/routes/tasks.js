export default [
  { name: 'Tasks', path: 'tasks' },
  { name: 'Task', path: 'tasks/:taskId' },
  { name: 'NewTask', path: 'new-task' },
  { name: 'EditTask', path: 'tasks/:taskId/edit' },
];
