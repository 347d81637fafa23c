/** Names and terms that a general recogniser tends to mishear. iOS accepts up to 100. */
export const EXPECTED_PHRASES = `4WD, 2WD, Arkaroola, Arnhem Land, Barrington Tops, Birdsville,
  Bungle Bungles, Canning Stock Route, Cape York, Coober Pedy, Daintree, Dargo, El Questro,
  Eyre Peninsula, Flinders Ranges, Freycinet, Gibb River Road, Gloucester, Grampians, Innamincka,
  Kakadu, Karijini, K'gari, Kimberley, Kosciuszko, Kununurra, Lake Eyre, Litchfield, Marree,
  Mereenie Loop, Mudgee, Mungo, Myall Lakes, Namadgi, Ningaloo, Nullarbor, Oodnadatta Track,
  Pilbara, Purnululu, Scone, Simpson Desert, Strahan, Strzelecki Track, Tanami, Tarkine,
  Tibooburra, Uluru, Warrumbungles, Watagans, Wilpena Pound, Wollemi`.split(/,\s+/);
