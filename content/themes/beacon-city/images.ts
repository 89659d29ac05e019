// Written by `npm run art:render`.
import bossesBinBaron from './bosses/bin-baron.webp';
import bossesComplainant from './bosses/complainant.webp';
import bossesFourInTheMorning from './bosses/four-in-the-morning.webp';
import bossesHotTake from './bosses/hot-take.webp';
import bossesLandlord from './bosses/landlord.webp';
import bossesMagneticNorman from './bosses/magnetic-norman.webp';
import bossesMeterTyrant3000 from './bosses/meter-tyrant-3000.webp';
import bossesMisterUpsyDaisy from './bosses/mister-upsy-daisy.webp';
import bossesNoShow from './bosses/no-show.webp';
import bossesNobodysDepartment from './bosses/nobodys-department.webp';
import bossesPettyLarry from './bosses/petty-larry.webp';
import bossesSubcommittee from './bosses/subcommittee.webp';
import backdropsBasement from './backdrops/basement.webp';
import backdropsCityStreet from './backdrops/city-street.webp';
import backdropsDispatch from './backdrops/dispatch.webp';
import backdropsHarbourGate from './backdrops/harbour-gate.webp';
import backdropsParadiseTowers from './backdrops/paradise-towers.webp';
import backdropsTheSinks from './backdrops/the-sinks.webp';

export const images = {
  bosses: {
    'bin-baron': bossesBinBaron,
    complainant: bossesComplainant,
    'four-in-the-morning': bossesFourInTheMorning,
    'hot-take': bossesHotTake,
    landlord: bossesLandlord,
    'magnetic-norman': bossesMagneticNorman,
    'meter-tyrant-3000': bossesMeterTyrant3000,
    'mister-upsy-daisy': bossesMisterUpsyDaisy,
    'no-show': bossesNoShow,
    'nobodys-department': bossesNobodysDepartment,
    'petty-larry': bossesPettyLarry,
    subcommittee: bossesSubcommittee,
  },
  backdrops: {
    basement: backdropsBasement,
    'city-street': backdropsCityStreet,
    dispatch: backdropsDispatch,
    'harbour-gate': backdropsHarbourGate,
    'paradise-towers': backdropsParadiseTowers,
    'the-sinks': backdropsTheSinks,
  },
  cast: {},
};
