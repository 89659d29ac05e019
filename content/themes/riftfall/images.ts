// Written by `npm run art:render`.
import bossesCounselForTheDark from './bosses/counsel-for-the-dark.webp';
import bossesEndOfTheCorridor from './bosses/end-of-the-corridor.webp';
import bossesKnockKnock from './bosses/knock-knock.webp';
import bossesLastTrain from './bosses/last-train.webp';
import bossesLetterboxHound from './bosses/letterbox-hound.webp';
import bossesNightCoroner from './bosses/night-coroner.webp';
import bossesPersonsUnknown from './bosses/persons-unknown.webp';
import bossesPreviousTenant from './bosses/previous-tenant.webp';
import bossesRollingBlackout from './bosses/rolling-blackout.webp';
import bossesSwitchboardWidow from './bosses/switchboard-widow.webp';
import bossesVacancy from './bosses/vacancy.webp';
import bossesVorrakTheHinge from './bosses/vorrak-the-hinge.webp';
import backdropsCarPark from './backdrops/car-park.webp';
import backdropsCorridor from './backdrops/corridor.webp';
import backdropsMeridian from './backdrops/meridian.webp';
import backdropsNightDesk from './backdrops/night-desk.webp';
import backdropsNoodleBar from './backdrops/noodle-bar.webp';
import backdropsRooftops from './backdrops/rooftops.webp';
import castDotCalm from './cast/dot-calm.webp';
import castDotHappy from './cast/dot-happy.webp';
import castDotFierce from './cast/dot-fierce.webp';
import castDotSad from './cast/dot-sad.webp';
import castDotSurprised from './cast/dot-surprised.webp';

export const images = {
  bosses: {
    'counsel-for-the-dark': bossesCounselForTheDark,
    'end-of-the-corridor': bossesEndOfTheCorridor,
    'knock-knock': bossesKnockKnock,
    'last-train': bossesLastTrain,
    'letterbox-hound': bossesLetterboxHound,
    'night-coroner': bossesNightCoroner,
    'persons-unknown': bossesPersonsUnknown,
    'previous-tenant': bossesPreviousTenant,
    'rolling-blackout': bossesRollingBlackout,
    'switchboard-widow': bossesSwitchboardWidow,
    vacancy: bossesVacancy,
    'vorrak-the-hinge': bossesVorrakTheHinge,
  },
  backdrops: {
    'car-park': backdropsCarPark,
    corridor: backdropsCorridor,
    meridian: backdropsMeridian,
    'night-desk': backdropsNightDesk,
    'noodle-bar': backdropsNoodleBar,
    rooftops: backdropsRooftops,
  },
  cast: {
    'dot-calm': castDotCalm,
    'dot-happy': castDotHappy,
    'dot-fierce': castDotFierce,
    'dot-sad': castDotSad,
    'dot-surprised': castDotSurprised,
  },
};
