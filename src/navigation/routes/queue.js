import QueueScreen from '../../screens/queue/QueueScreen';

export const queueRoutes = [{ name: 'Queue', component: QueueScreen }];
