// Written by `npm run art:render`.
import bossesActingChairman from './bosses/acting-chairman.webp';
import bossesBigBuffers from './bosses/big-buffers.webp';
import bossesKeenPorter from './bosses/keen-porter.webp';
import bossesLongClippie from './bosses/long-clippie.webp';
import bossesNightShunter from './bosses/night-shunter.webp';
import bossesNoseyParcel from './bosses/nosey-parcel.webp';
import bossesOddSock from './bosses/odd-sock.webp';
import bossesOldClinker from './bosses/old-clinker.webp';
import bossesPlatformVoice from './bosses/platform-voice.webp';
import bossesTunnelDepartment from './bosses/tunnel-department.webp';
import bossesWholeWorks from './bosses/whole-works.webp';
import bossesWireKnitter from './bosses/wire-knitter.webp';
import backdropsBoilerHouse from './backdrops/boiler-house.webp';
import backdropsBookingHall from './backdrops/booking-hall.webp';
import backdropsEastWall from './backdrops/east-wall.webp';
import backdropsEngineShed from './backdrops/engine-shed.webp';
import backdropsMainLine from './backdrops/main-line.webp';
import backdropsViaduct from './backdrops/viaduct.webp';
import castAberyCalm from './cast/abery-calm.webp';
import castAberyHappy from './cast/abery-happy.webp';
import castAberyFierce from './cast/abery-fierce.webp';
import castAberySad from './cast/abery-sad.webp';
import castAberySurprised from './cast/abery-surprised.webp';
import castColonelCalm from './cast/colonel-calm.webp';
import castColonelHappy from './cast/colonel-happy.webp';
import castColonelFierce from './cast/colonel-fierce.webp';
import castColonelSad from './cast/colonel-sad.webp';
import castColonelSurprised from './cast/colonel-surprised.webp';
import castDunmowCalm from './cast/dunmow-calm.webp';
import castDunmowHappy from './cast/dunmow-happy.webp';
import castDunmowFierce from './cast/dunmow-fierce.webp';
import castDunmowSad from './cast/dunmow-sad.webp';
import castDunmowSurprised from './cast/dunmow-surprised.webp';
import castNettieCalm from './cast/nettie-calm.webp';
import castNettieHappy from './cast/nettie-happy.webp';
import castNettieFierce from './cast/nettie-fierce.webp';
import castNettieSad from './cast/nettie-sad.webp';
import castNettieSurprised from './cast/nettie-surprised.webp';
import castPrewittCalm from './cast/prewitt-calm.webp';
import castPrewittHappy from './cast/prewitt-happy.webp';
import castPrewittFierce from './cast/prewitt-fierce.webp';
import castPrewittSad from './cast/prewitt-sad.webp';
import castPrewittSurprised from './cast/prewitt-surprised.webp';
import castSisterBedeCalm from './cast/sister-bede-calm.webp';
import castSisterBedeHappy from './cast/sister-bede-happy.webp';
import castSisterBedeFierce from './cast/sister-bede-fierce.webp';
import castSisterBedeSad from './cast/sister-bede-sad.webp';
import castSisterBedeSurprised from './cast/sister-bede-surprised.webp';

export const images = {
  bosses: {
    'acting-chairman': bossesActingChairman,
    'big-buffers': bossesBigBuffers,
    'keen-porter': bossesKeenPorter,
    'long-clippie': bossesLongClippie,
    'night-shunter': bossesNightShunter,
    'nosey-parcel': bossesNoseyParcel,
    'odd-sock': bossesOddSock,
    'old-clinker': bossesOldClinker,
    'platform-voice': bossesPlatformVoice,
    'tunnel-department': bossesTunnelDepartment,
    'whole-works': bossesWholeWorks,
    'wire-knitter': bossesWireKnitter,
  },
  backdrops: {
    'boiler-house': backdropsBoilerHouse,
    'booking-hall': backdropsBookingHall,
    'east-wall': backdropsEastWall,
    'engine-shed': backdropsEngineShed,
    'main-line': backdropsMainLine,
    viaduct: backdropsViaduct,
  },
  cast: {
    'abery-calm': castAberyCalm,
    'abery-happy': castAberyHappy,
    'abery-fierce': castAberyFierce,
    'abery-sad': castAberySad,
    'abery-surprised': castAberySurprised,
    'colonel-calm': castColonelCalm,
    'colonel-happy': castColonelHappy,
    'colonel-fierce': castColonelFierce,
    'colonel-sad': castColonelSad,
    'colonel-surprised': castColonelSurprised,
    'dunmow-calm': castDunmowCalm,
    'dunmow-happy': castDunmowHappy,
    'dunmow-fierce': castDunmowFierce,
    'dunmow-sad': castDunmowSad,
    'dunmow-surprised': castDunmowSurprised,
    'nettie-calm': castNettieCalm,
    'nettie-happy': castNettieHappy,
    'nettie-fierce': castNettieFierce,
    'nettie-sad': castNettieSad,
    'nettie-surprised': castNettieSurprised,
    'prewitt-calm': castPrewittCalm,
    'prewitt-happy': castPrewittHappy,
    'prewitt-fierce': castPrewittFierce,
    'prewitt-sad': castPrewittSad,
    'prewitt-surprised': castPrewittSurprised,
    'sister-bede-calm': castSisterBedeCalm,
    'sister-bede-happy': castSisterBedeHappy,
    'sister-bede-fierce': castSisterBedeFierce,
    'sister-bede-sad': castSisterBedeSad,
    'sister-bede-surprised': castSisterBedeSurprised,
  },
};
