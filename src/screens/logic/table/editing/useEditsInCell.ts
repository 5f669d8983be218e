import { useIsWideLayout } from '../../../../hooks/useIsWideLayout';
import { useServices } from '../../../../hooks/useServices';
import { useLogicStore } from '../../logicStore';

/** True in a wide window with a keyboard, where the latest pointer decides how a cell is edited. */
export function useCanEditInCell(): boolean {
  const { keyboard } = useServices();
  return useIsWideLayout() && keyboard !== undefined;
}

/** True where a cell is edited in place, with mouse and keys; false where it is edited in the bar above the keyboard. */
export function useEditsInCell(): boolean {
  const isTouchInput = useLogicStore((state) => state.isTouchInput);
  return useCanEditInCell() && !isTouchInput;
}
