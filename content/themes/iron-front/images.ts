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
  cast: {},
};
