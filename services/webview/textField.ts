import { IDLE_INPUT_ID } from '../idleInput';

export type TextField = HTMLInputElement | HTMLTextAreaElement;

export function isTextField(target: EventTarget | null): target is TextField {
  return (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) && target.id !== IDLE_INPUT_ID;
}
