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
import castFlorianCalm from './cast/florian-calm.webp';
import castFlorianHappy from './cast/florian-happy.webp';
import castFlorianFierce from './cast/florian-fierce.webp';
import castFlorianSad from './cast/florian-sad.webp';
import castFlorianSurprised from './cast/florian-surprised.webp';
import castGullCalm from './cast/gull-calm.webp';
import castGullHappy from './cast/gull-happy.webp';
import castGullFierce from './cast/gull-fierce.webp';
import castGullSad from './cast/gull-sad.webp';
import castGullSurprised from './cast/gull-surprised.webp';
import castLatitudeCalm from './cast/latitude-calm.webp';
import castLatitudeHappy from './cast/latitude-happy.webp';
import castLatitudeFierce from './cast/latitude-fierce.webp';
import castLatitudeSad from './cast/latitude-sad.webp';
import castLatitudeSurprised from './cast/latitude-surprised.webp';
import castOddCalm from './cast/odd-calm.webp';
import castOddHappy from './cast/odd-happy.webp';
import castOddFierce from './cast/odd-fierce.webp';
import castOddSad from './cast/odd-sad.webp';
import castOddSurprised from './cast/odd-surprised.webp';
import castTallyCalm from './cast/tally-calm.webp';
import castTallyHappy from './cast/tally-happy.webp';
import castTallyFierce from './cast/tally-fierce.webp';
import castTallySad from './cast/tally-sad.webp';
import castTallySurprised from './cast/tally-surprised.webp';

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
  cast: {
    'florian-calm': castFlorianCalm,
    'florian-happy': castFlorianHappy,
    'florian-fierce': castFlorianFierce,
    'florian-sad': castFlorianSad,
    'florian-surprised': castFlorianSurprised,
    'gull-calm': castGullCalm,
    'gull-happy': castGullHappy,
    'gull-fierce': castGullFierce,
    'gull-sad': castGullSad,
    'gull-surprised': castGullSurprised,
    'latitude-calm': castLatitudeCalm,
    'latitude-happy': castLatitudeHappy,
    'latitude-fierce': castLatitudeFierce,
    'latitude-sad': castLatitudeSad,
    'latitude-surprised': castLatitudeSurprised,
    'odd-calm': castOddCalm,
    'odd-happy': castOddHappy,
    'odd-fierce': castOddFierce,
    'odd-sad': castOddSad,
    'odd-surprised': castOddSurprised,
    'tally-calm': castTallyCalm,
    'tally-happy': castTallyHappy,
    'tally-fierce': castTallyFierce,
    'tally-sad': castTallySad,
    'tally-surprised': castTallySurprised,
  },
};
