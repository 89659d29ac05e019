// Written by `npm run art:render`.
import bossesBuriedTreasure from './bosses/buried-treasure.webp';
import bossesCaptainNinebeards from './bosses/captain-ninebeards.webp';
import bossesCustomsOfficer from './bosses/customs-officer.webp';
import bossesDrownedAdmiral from './bosses/drowned-admiral.webp';
import bossesDukeOfBilge from './bosses/duke-of-bilge.webp';
import bossesFalseLighthouse from './bosses/false-lighthouse.webp';
import bossesGreatAuntFathom from './bosses/great-aunt-fathom.webp';
import bossesLordHarrumph from './bosses/lord-harrumph.webp';
import bossesMadameEncore from './bosses/madame-encore.webp';
import bossesMisterGrievance from './bosses/mister-grievance.webp';
import bossesSecondHelpings from './bosses/second-helpings.webp';
import bossesTheEquator from './bosses/the-equator.webp';
import backdropsDeck from './backdrops/deck.webp';
import backdropsHarbour from './backdrops/harbour.webp';
import backdropsHold from './backdrops/hold.webp';
import backdropsIsland from './backdrops/island.webp';
import backdropsNightFleet from './backdrops/night-fleet.webp';
import backdropsSandbar from './backdrops/sandbar.webp';

export const images = {
  bosses: {
    'buried-treasure': bossesBuriedTreasure,
    'captain-ninebeards': bossesCaptainNinebeards,
    'customs-officer': bossesCustomsOfficer,
    'drowned-admiral': bossesDrownedAdmiral,
    'duke-of-bilge': bossesDukeOfBilge,
    'false-lighthouse': bossesFalseLighthouse,
    'great-aunt-fathom': bossesGreatAuntFathom,
    'lord-harrumph': bossesLordHarrumph,
    'madame-encore': bossesMadameEncore,
    'mister-grievance': bossesMisterGrievance,
    'second-helpings': bossesSecondHelpings,
    'the-equator': bossesTheEquator,
  },
  backdrops: {
    deck: backdropsDeck,
    harbour: backdropsHarbour,
    hold: backdropsHold,
    island: backdropsIsland,
    'night-fleet': backdropsNightFleet,
    sandbar: backdropsSandbar,
  },
  cast: {},
};
