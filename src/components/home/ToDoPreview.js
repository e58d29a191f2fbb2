import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToDoGroups } from '../../store/selectors/toDos';
import { countToDos, listPreviewToDos } from '../../utils/toDos';
import Button from '../Button';
import DividedRows from '../DividedRows';
import NoToDos from './NoToDos';
import ToDoRow from './ToDoRow';

export default function ToDoPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useSelector(selectToDoGroups);
  const toDos = listPreviewToDos(groups);
  const openOrder = useCallback(
    orderId => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  if (toDos.length === 0) {
    return <NoToDos isCompact />;
  }
  return (
    <DividedRows>
      {toDos.map(({ id, type, record }) => (
        <ToDoRow
          key={id}
          type={type}
          record={record}
          onOrderPress={openOrder}
        />
      ))}
      {countToDos(groups) > toDos.length && (
        <Button
          variant="link"
          label={t('home.toDo.viewAll')}
          onPress={() => navigation.navigate('ToDo')}
        />
      )}
    </DividedRows>
  );
}
