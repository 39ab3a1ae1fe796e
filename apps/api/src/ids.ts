import { SHARE_ID_ALPHABET, SHARE_ID_LENGTH } from '@rackside/domain/coaching';
import { customAlphabet } from 'nanoid';

export const newShareId = customAlphabet(SHARE_ID_ALPHABET, SHARE_ID_LENGTH);
