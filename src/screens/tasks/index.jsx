import { mdiCheckboxMarkedCirclePlusOutline } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { APP_LOOK } from '../../components/tasks/appLooks';
import TaskRow from '../../components/tasks/TaskRow';
import { useTaskNeeds } from '../../hooks/tasks/useTaskNeeds';
import { tasksQuery } from '../../redux/tasks/queries';
import TaskFormScreen from './TaskFormScreen';
import TaskScreen from './TaskScreen';
import TasksScreen from './TasksScreen';

export default {
  order: 20,
  screens: {
    NewTask: TaskFormScreen,
    EditTask: TaskFormScreen,
    Task: TaskScreen,
    Tasks: TasksScreen,
  },
  tiles: { id: 'tasks', name: t('Tasks'), ...APP_LOOK, route: ['Tasks'], order: 20 },
  useNeeds: useTaskNeeds,
  todayList: {
    title: t('My tasks'),
    collection: 'tasks',
    query: tasksQuery,
    params: { side: 'assigned', isFinished: false },
    whenEmpty: t('Nothing to do'),
  },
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
  },
  noticeKinds: { tasks: { ...APP_LOOK, title: t('Tasks') } },
  messageOffers: {
    icon: mdiCheckboxMarkedCirclePlusOutline,
    title: t('Make a task'),
    route: 'NewTask',
    isFor: (me, { body }) => body !== '' && hasRole(me, 'manager'),
  },
};
