import LabelsScreen from '../../screens/labels/LabelsScreen';

export const documentsRoutes = [{ name: 'Labels', component: LabelsScreen }];
