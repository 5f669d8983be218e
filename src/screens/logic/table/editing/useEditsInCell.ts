import { useIsWideLayout } from '../../../../hooks/useIsWideLayout';
import { useServices } from '../../../../hooks/useServices';
import { useLogicStore } from '../../logicStore';

/** True where a cell is edited in place, with mouse and keys; false where it is edited in the bar above the keyboard. */
export function useEditsInCell(): boolean {
  const { keyboard } = useServices();
  const isWide = useIsWideLayout();
  const isTouchInput = useLogicStore((state) => state.isTouchInput);
  return keyboard !== undefined && isWide && !isTouchInput;
}
