export default [
  { name: 'Tasks', path: 'tasks', isList: true },
  { name: 'Task', path: 'tasks/:taskId', list: 'Tasks' },
  { name: 'NewTask', path: 'new-task', list: 'Tasks' },
  { name: 'EditTask', path: 'tasks/:taskId/edit', list: 'Tasks' },
  { name: 'TaskSeries', path: 'repeating-tasks/:seriesId', list: 'Tasks' },
  { name: 'EditTaskSeries', path: 'repeating-tasks/:seriesId/edit', list: 'Tasks' },
  { name: 'Todos', path: 'to-dos', list: 'Tasks' },
];
