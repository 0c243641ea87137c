/** The notices about the whole catalog, shown under the header of Libraries and of the grid. */
export function CatalogBanners() {
  return <></>;
}
