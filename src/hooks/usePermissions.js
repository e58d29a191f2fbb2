import { useSelector } from 'react-redux';
import { selectPermissions } from '../store/selectors/company';

export function usePermissions() {
  return useSelector(selectPermissions);
}
