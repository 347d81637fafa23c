type Credit = { name: string; description: string; url: string };

export const CREDITS: Record<string, Credit[]> = {
  Data: [
    {
      name: 'OpenStreetMap',
      description: 'Roads, tracks, places and maps. ©\u00a0OpenStreetMap contributors, ODbL.',
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      name: 'Open-Meteo',
      description: 'Weather and sea conditions. CC\u00a0BY\u00a04.0.',
      url: 'https://open-meteo.com/',
    },
    {
      name: 'GeoNames',
      description: 'Town names on the overview map. CC\u00a0BY\u00a04.0.',
      url: 'https://www.geonames.org/',
    },
    {
      name: 'Gazetteer of Australia',
      description:
        'The positions of some waterfalls and gorges. ©\u00a0Commonwealth of Australia (Geoscience Australia) 2013, CC\u00a0BY\u00a03.0\u00a0AU.',
      url: 'https://www.ga.gov.au/',
    },
    {
      name: 'Natural Earth',
      description: 'The overview map. Public domain.',
      url: 'https://www.naturalearthdata.com/',
    },
    {
      name: 'NASA MODIS',
      description: 'Land cover on the overview map.',
      url: 'https://modis.gsfc.nasa.gov/',
    },
    {
      name: 'Timezone Boundary Builder',
      description: 'Time zones and state borders. ODbL.',
      url: 'https://github.com/evansiroky/timezone-boundary-builder',
    },
  ],
  'Software and design': [
    { name: 'OSRM', description: 'Routing. BSD 2-Clause.', url: 'https://project-osrm.org/' },
    { name: 'Leaflet', description: 'The map view. BSD 2-Clause.', url: 'https://leafletjs.com/' },
    {
      name: 'PMTiles',
      description: 'The map’s file format, by Protomaps. BSD 3-Clause.',
      url: 'https://github.com/protomaps/PMTiles',
    },
    {
      name: 'Inter',
      description: 'The typeface. SIL Open Font License.',
      url: 'https://rsms.me/inter/',
    },
    {
      name: 'Material Design Icons',
      description: 'Icons by Pictogrammers. Apache 2.0.',
      url: 'https://pictogrammers.com/library/mdi/',
    },
  ],
  'Data licences': [
    {
      name: 'ODbL',
      description: 'Open Database License 1.0',
      url: 'https://opendatacommons.org/licenses/odbl/1-0/',
    },
    {
      name: 'CC BY 4.0',
      description: 'Creative Commons Attribution 4.0',
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
    {
      name: 'CC BY 3.0 AU',
      description: 'Creative Commons Attribution 3.0 Australia',
      url: 'https://creativecommons.org/licenses/by/3.0/au/',
    },
  ],
};
