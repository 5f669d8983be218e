import { navigateTo } from '../../navigation/navigation';
import type { RouteParameters } from '../../navigation/routes';
import { useLogicStore } from './logicStore';

/** Opens the Logic screen. Its commands learn the element first, so that their controls need not render twice. */
export function showLogic(parameters: RouteParameters['Logic']): void {
  useLogicStore.setState({ elementKey: parameters.elementKey });
  navigateTo('Logic', parameters);
}
