import { idField } from '@rackside/domain/validation';
import { z } from 'zod';

/** For a route with `:id` in its path. */
export const idParams = z.object({ id: idField });
