export { default as NewTaskScreen, default as EditTaskScreen } from './TaskFormScreen';
export { default as TaskScreen } from './TaskScreen';
export { default as TasksScreen } from './TasksScreen';
