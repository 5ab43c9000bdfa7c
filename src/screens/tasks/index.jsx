import { mdiCheckboxMarkedCirclePlusOutline } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { APP_LOOK } from '../../components/tasks/appLooks';
import TaskFollowUp from '../../components/tasks/TaskFollowUp';
import TaskRow from '../../components/tasks/TaskRow';
import { useFollowedTasks } from '../../hooks/tasks/useFollowedTasks';
import { useMyTasks } from '../../hooks/tasks/useMyTasks';
import { useShiftTasks } from '../../hooks/tasks/useShiftTasks';
import { useTaskNeeds } from '../../hooks/tasks/useTaskNeeds';
import { tasksQuery } from '../../redux/tasks/queries';
import { newTodo } from '../../services/tasks/todos';
import TaskFormScreen from './TaskFormScreen';
import TaskScreen from './TaskScreen';
import TaskSeriesScreen from './TaskSeriesScreen';
import TasksScreen from './TasksScreen';
import TodosScreen from './TodosScreen';

export default {
  order: 20,
  screens: {
    NewTask: TaskFormScreen,
    EditTask: TaskFormScreen,
    EditTaskSeries: TaskFormScreen,
    Task: TaskScreen,
    TaskSeries: TaskSeriesScreen,
    Todos: TodosScreen,
    Tasks: TasksScreen,
  },
  tiles: { id: 'tasks', name: t('Tasks'), ...APP_LOOK, route: ['Tasks'], order: 20 },
  useNeeds: useTaskNeeds,
  useShiftWork: useShiftTasks,
  todayList: {
    title: t('My tasks'),
    collection: 'tasks',
    useRows: useMyTasks,
    whenEmpty: t('Nothing to do'),
  },
  followUps: { useRows: useFollowedTasks, render: (task) => <TaskFollowUp task={task} /> },
  records: {
    tasks: {
      label: t('Tasks'),
      render: (task, { now }) => <TaskRow task={task} now={now} />,
      useSources: () => ({
        asked: [{ sideMap: 'assigned' }, { side: 'creatorId' }],
        kept: [
          { query: tasksQuery, side: 'assigned', isFinished: false, isAlwaysLive: true },
          { query: tasksQuery, side: 'assigned', isFinished: true },
          { query: tasksQuery, side: 'created', isFinished: false },
          { query: tasksQuery, side: 'created', isFinished: true },
        ],
      }),
    },
  },
  unsent: {
    tasks: ({ merge, fields, call }, taskId) => ({
      ...APP_LOOK,
      title: merge ? t('Changed task') : t('New task'),
      texts: [fields.title, fields.description],
      form: call.name === 'tasks.save' && ['EditTask', { taskId }],
    }),
    taskSeries: ({ fields }, seriesId) => ({
      ...APP_LOOK,
      title: t('Repeating task'),
      texts: [fields.title, fields.description],
      form: ['EditTaskSeries', { seriesId }],
    }),
    taskParts: ({ call: { input } }) => ({
      ...APP_LOOK,
      title: input.answer ? t('Checklist point') : t('Changed task'),
      texts: [input.answer?.problem],
      form: ['Task', { taskId: input.taskId }],
    }),
    todos: ({ fields }) => ({ ...APP_LOOK, title: t('To-do'), texts: [fields.text] }),
  },
  newTodo,
  noticeKinds: { tasks: { ...APP_LOOK, title: t('Tasks') } },
  messageOffers: {
    app: 'tasks',
    icon: mdiCheckboxMarkedCirclePlusOutline,
    title: t('Make a task'),
    route: 'NewTask',
    isFor: (me, { body }) => body !== '' && hasRole(me, 'manager'),
  },
};
