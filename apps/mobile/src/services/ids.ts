import { random } from 'nanoid';
import { v4 } from 'uuid';

export function newId(): string {
  return v4({ random: random(16) });
}
