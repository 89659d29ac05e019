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
import castCrakeCalm from './cast/crake-calm.webp';
import castCrakeHappy from './cast/crake-happy.webp';
import castCrakeFierce from './cast/crake-fierce.webp';
import castCrakeSad from './cast/crake-sad.webp';
import castCrakeSurprised from './cast/crake-surprised.webp';
import castDotCalm from './cast/dot-calm.webp';
import castDotHappy from './cast/dot-happy.webp';
import castDotFierce from './cast/dot-fierce.webp';
import castDotSad from './cast/dot-sad.webp';
import castDotSurprised from './cast/dot-surprised.webp';
import castInesCalm from './cast/ines-calm.webp';
import castInesHappy from './cast/ines-happy.webp';
import castInesFierce from './cast/ines-fierce.webp';
import castInesSad from './cast/ines-sad.webp';
import castInesSurprised from './cast/ines-surprised.webp';
import castOyelaranCalm from './cast/oyelaran-calm.webp';
import castOyelaranHappy from './cast/oyelaran-happy.webp';
import castOyelaranFierce from './cast/oyelaran-fierce.webp';
import castOyelaranSad from './cast/oyelaran-sad.webp';
import castOyelaranSurprised from './cast/oyelaran-surprised.webp';
import castTamCalm from './cast/tam-calm.webp';
import castTamHappy from './cast/tam-happy.webp';
import castTamFierce from './cast/tam-fierce.webp';
import castTamSad from './cast/tam-sad.webp';
import castTamSurprised from './cast/tam-surprised.webp';
import castWenCalm from './cast/wen-calm.webp';
import castWenHappy from './cast/wen-happy.webp';
import castWenFierce from './cast/wen-fierce.webp';
import castWenSad from './cast/wen-sad.webp';
import castWenSurprised from './cast/wen-surprised.webp';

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
    'crake-calm': castCrakeCalm,
    'crake-happy': castCrakeHappy,
    'crake-fierce': castCrakeFierce,
    'crake-sad': castCrakeSad,
    'crake-surprised': castCrakeSurprised,
    'dot-calm': castDotCalm,
    'dot-happy': castDotHappy,
    'dot-fierce': castDotFierce,
    'dot-sad': castDotSad,
    'dot-surprised': castDotSurprised,
    'ines-calm': castInesCalm,
    'ines-happy': castInesHappy,
    'ines-fierce': castInesFierce,
    'ines-sad': castInesSad,
    'ines-surprised': castInesSurprised,
    'oyelaran-calm': castOyelaranCalm,
    'oyelaran-happy': castOyelaranHappy,
    'oyelaran-fierce': castOyelaranFierce,
    'oyelaran-sad': castOyelaranSad,
    'oyelaran-surprised': castOyelaranSurprised,
    'tam-calm': castTamCalm,
    'tam-happy': castTamHappy,
    'tam-fierce': castTamFierce,
    'tam-sad': castTamSad,
    'tam-surprised': castTamSurprised,
    'wen-calm': castWenCalm,
    'wen-happy': castWenHappy,
    'wen-fierce': castWenFierce,
    'wen-sad': castWenSad,
    'wen-surprised': castWenSurprised,
  },
};
