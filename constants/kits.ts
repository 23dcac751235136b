export interface Kit {
  body: string;
  sleeves: string;
  stripes?: string;
}

const WHITE = '#F7F7F5';
const BLACK = '#1A1A1A';

const CLUB_KITS: Record<string, Kit> = {
  ARS: { body: '#E3222B', sleeves: WHITE },
  AVL: { body: '#7A1238', sleeves: '#95BFE5' },
  BHA: { body: '#0B5FCB', sleeves: '#0B5FCB', stripes: WHITE },
  BOU: { body: '#D0161E', sleeves: '#D0161E', stripes: BLACK },
  BRE: { body: '#E30613', sleeves: '#E30613', stripes: WHITE },
  BUR: { body: '#6C1D45', sleeves: '#99D6EA' },
  CHE: { body: '#1450C8', sleeves: '#1450C8' },
  COV: { body: '#62B5E5', sleeves: WHITE },
  CRY: { body: '#1B458F', sleeves: '#C4122E' },
  EVE: { body: '#1C41B8', sleeves: WHITE },
  FUL: { body: WHITE, sleeves: BLACK },
  HUL: { body: '#F5971D', sleeves: '#F5971D', stripes: BLACK },
  IPS: { body: '#2B5CB8', sleeves: WHITE },
  LEE: { body: WHITE, sleeves: '#F2CB1D' },
  LIV: { body: '#B8121C', sleeves: '#B8121C' },
  MCI: { body: '#7DB9E8', sleeves: '#7DB9E8' },
  MUN: { body: '#DA291C', sleeves: BLACK },
  NEW: { body: BLACK, sleeves: BLACK, stripes: WHITE },
  NFO: { body: '#DD0F0F', sleeves: '#DD0F0F' },
  SUN: { body: '#EB172B', sleeves: WHITE, stripes: WHITE },
  TOT: { body: WHITE, sleeves: '#132257' },
  WHU: { body: '#7A263A', sleeves: '#1BB1E7' },
  WOL: { body: '#FDB913', sleeves: BLACK },
};

const NEUTRAL_KIT: Kit = { body: '#7C8A81', sleeves: '#5B6860' };

export const GOALKEEPER_KIT: Kit = { body: '#EAC41C', sleeves: '#B8960F' };

/** Returns a neutral kit when `clubShortName` is unknown, as for a newly promoted club. */
export function getClubKit(clubShortName: string): Kit {
  return CLUB_KITS[clubShortName] ?? NEUTRAL_KIT;
}
