import HomeScreen from '../../screens/home/HomeScreen';
import ToDoScreen from '../../screens/home/ToDoScreen';

export const homeRoutes = [
  { name: 'Home', component: HomeScreen },
  { name: 'ToDo', component: ToDoScreen },
];
