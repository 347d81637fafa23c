/** Returns "Polblue" for "Polblue Campground". */
export function shortenPlaceName(name: string): string {
  return name.replace(/(?<!^The) (camp ?(ground|site)|camping (area|ground))$/i, '');
}
