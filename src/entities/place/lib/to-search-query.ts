import { apiSchemas } from '@/shared/api';

/** Returns `text` within the length limit of `q`. A field has no limit, which would cut a map link. */
export function toSearchQuery(text = ''): string {
  return Array.from(text.trim()).slice(0, apiSchemas.listPlacesQueryQMax).join('');
}
