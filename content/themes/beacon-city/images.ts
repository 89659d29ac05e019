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
import castAbaraCalm from './cast/abara-calm.webp';
import castAbaraHappy from './cast/abara-happy.webp';
import castAbaraFierce from './cast/abara-fierce.webp';
import castAbaraSad from './cast/abara-sad.webp';
import castAbaraSurprised from './cast/abara-surprised.webp';
import castConnieCalm from './cast/connie-calm.webp';
import castConnieHappy from './cast/connie-happy.webp';
import castConnieFierce from './cast/connie-fierce.webp';
import castConnieSad from './cast/connie-sad.webp';
import castConnieSurprised from './cast/connie-surprised.webp';
import castGusCalm from './cast/gus-calm.webp';
import castGusHappy from './cast/gus-happy.webp';
import castGusFierce from './cast/gus-fierce.webp';
import castGusSad from './cast/gus-sad.webp';
import castGusSurprised from './cast/gus-surprised.webp';
import castHoldupCalm from './cast/holdup-calm.webp';
import castHoldupHappy from './cast/holdup-happy.webp';
import castHoldupFierce from './cast/holdup-fierce.webp';
import castHoldupSad from './cast/holdup-sad.webp';
import castHoldupSurprised from './cast/holdup-surprised.webp';
import castMarqueeCalm from './cast/marquee-calm.webp';
import castMarqueeHappy from './cast/marquee-happy.webp';
import castMarqueeFierce from './cast/marquee-fierce.webp';
import castMarqueeSad from './cast/marquee-sad.webp';
import castMarqueeSurprised from './cast/marquee-surprised.webp';
import castPimCalm from './cast/pim-calm.webp';
import castPimHappy from './cast/pim-happy.webp';
import castPimFierce from './cast/pim-fierce.webp';
import castPimSad from './cast/pim-sad.webp';
import castPimSurprised from './cast/pim-surprised.webp';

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
  cast: {
    'abara-calm': castAbaraCalm,
    'abara-happy': castAbaraHappy,
    'abara-fierce': castAbaraFierce,
    'abara-sad': castAbaraSad,
    'abara-surprised': castAbaraSurprised,
    'connie-calm': castConnieCalm,
    'connie-happy': castConnieHappy,
    'connie-fierce': castConnieFierce,
    'connie-sad': castConnieSad,
    'connie-surprised': castConnieSurprised,
    'gus-calm': castGusCalm,
    'gus-happy': castGusHappy,
    'gus-fierce': castGusFierce,
    'gus-sad': castGusSad,
    'gus-surprised': castGusSurprised,
    'holdup-calm': castHoldupCalm,
    'holdup-happy': castHoldupHappy,
    'holdup-fierce': castHoldupFierce,
    'holdup-sad': castHoldupSad,
    'holdup-surprised': castHoldupSurprised,
    'marquee-calm': castMarqueeCalm,
    'marquee-happy': castMarqueeHappy,
    'marquee-fierce': castMarqueeFierce,
    'marquee-sad': castMarqueeSad,
    'marquee-surprised': castMarqueeSurprised,
    'pim-calm': castPimCalm,
    'pim-happy': castPimHappy,
    'pim-fierce': castPimFierce,
    'pim-sad': castPimSad,
    'pim-surprised': castPimSurprised,
  },
};
