import { object } from 'yup';
import { createTextSchema, regionSchema } from '@/domain/textFields';

const MAX_DISPLAY_NAME_LENGTH = 60;

export const profileSchema = object({
  displayName: createTextSchema('Name', MAX_DISPLAY_NAME_LENGTH),
  region: regionSchema,
});
