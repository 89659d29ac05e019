// Written by `npm run demos:render`.
import poster9090HipSwitch from './90-90-hip-switch.webp';
import posterAbWheelRollout from './ab-wheel-rollout.webp';
import posterAdductorRockBack from './adductor-rock-back.webp';
import posterAnkleCircles from './ankle-circles.webp';
import posterArcherPushUp from './archer-push-up.webp';
import posterArmCircles from './arm-circles.webp';
import posterArmSwings from './arm-swings.webp';
import posterArnoldPress from './arnold-press.webp';
import posterAssistedDip from './assisted-dip.webp';
import posterAssistedPullUp from './assisted-pull-up.webp';
import posterBackExtension from './back-extension.webp';
import posterBandChestPress from './band-chest-press.webp';
import posterBandCurl from './band-curl.webp';
import posterBandExternalRotation from './band-external-rotation.webp';
import posterBandGluteBridge from './band-glute-bridge.webp';
import posterBandLateralRaise from './band-lateral-raise.webp';
import posterBandLateralWalk from './band-lateral-walk.webp';
import posterBandOverheadPress from './band-overhead-press.webp';
import posterBandOverheadTricepsExtension from './band-overhead-triceps-extension.webp';
import posterBandPassThrough from './band-pass-through.webp';
import posterBandPullApart from './band-pull-apart.webp';
import posterBandPulldown from './band-pulldown.webp';
import posterBandRomanianDeadlift from './band-romanian-deadlift.webp';
import posterBandSeatedRow from './band-seated-row.webp';
import posterBandSplitSquat from './band-split-squat.webp';
import posterBandSquat from './band-squat.webp';
import posterBarbellBackSquat from './barbell-back-squat.webp';
import posterBarbellBenchPress from './barbell-bench-press.webp';
import posterBarbellBoxSquat from './barbell-box-squat.webp';
import posterBarbellCurl from './barbell-curl.webp';
import posterBarbellDeadlift from './barbell-deadlift.webp';
import posterBarbellFloorPress from './barbell-floor-press.webp';
import posterBarbellFrontSquat from './barbell-front-squat.webp';
import posterBarbellGluteBridge from './barbell-glute-bridge.webp';
import posterBarbellGoodMorning from './barbell-good-morning.webp';
import posterBarbellHipThrust from './barbell-hip-thrust.webp';
import posterBarbellLunge from './barbell-lunge.webp';
import posterBarbellOverheadPress from './barbell-overhead-press.webp';
import posterBarbellPreacherCurl from './barbell-preacher-curl.webp';
import posterBarbellRow from './barbell-row.webp';
import posterBarbellShrug from './barbell-shrug.webp';
import posterBarbellUprightRow from './barbell-upright-row.webp';
import posterBarbellWristExtension from './barbell-wrist-extension.webp';
import posterBearCrawl from './bear-crawl.webp';
import posterBehindTheBackWristCurl from './behind-the-back-wrist-curl.webp';
import posterBenchDip from './bench-dip.webp';
import posterBentKneeCalfStretch from './bent-knee-calf-stretch.webp';
import posterBentKneeWindshieldWiper from './bent-knee-windshield-wiper.webp';
import posterBentOverDumbbellRow from './bent-over-dumbbell-row.webp';
import posterBicycleCrunch from './bicycle-crunch.webp';
import posterBikeSprints from './bike-sprints.webp';
import posterBirdDog from './bird-dog.webp';
import posterBodyweightGoodMorning from './bodyweight-good-morning.webp';
import posterBodyweightSquat from './bodyweight-squat.webp';
import posterBoxJump from './box-jump.webp';
import posterBriskWalk from './brisk-walk.webp';
import posterBulgarianSplitSquat from './bulgarian-split-squat.webp';
import posterBurpee from './burpee.webp';
import posterButtKicks from './butt-kicks.webp';
import posterButterflyStretch from './butterfly-stretch.webp';
import posterCableChestPress from './cable-chest-press.webp';
import posterCableCrossover from './cable-crossover.webp';
import posterCableCrunch from './cable-crunch.webp';
import posterCableCurl from './cable-curl.webp';
import posterCableGluteKickback from './cable-glute-kickback.webp';
import posterCableLateralRaise from './cable-lateral-raise.webp';
import posterCableOverheadTricepsExtension from './cable-overhead-triceps-extension.webp';
import posterCablePullThrough from './cable-pull-through.webp';
import posterCableReverseFly from './cable-reverse-fly.webp';
import posterCableShoulderPress from './cable-shoulder-press.webp';
import posterCableSquat from './cable-squat.webp';
import posterCableWoodchop from './cable-woodchop.webp';
import posterCalfRaise from './calf-raise.webp';
import posterCaptainsChairKneeRaise from './captains-chair-knee-raise.webp';
import posterCatCow from './cat-cow.webp';
import posterChestDip from './chest-dip.webp';
import posterChestOpener from './chest-opener.webp';
import posterChestSupportedDumbbellRow from './chest-supported-dumbbell-row.webp';
import posterChildsPose from './childs-pose.webp';
import posterChinUp from './chin-up.webp';
import posterClamshell from './clamshell.webp';
import posterClean from './clean.webp';
import posterCloseGripBenchPress from './close-grip-bench-press.webp';
import posterCloseGripLatPulldown from './close-grip-lat-pulldown.webp';
import posterCobraStretch from './cobra-stretch.webp';
import posterConcentrationCurl from './concentration-curl.webp';
import posterCossackSquat from './cossack-squat.webp';
import posterCouchStretch from './couch-stretch.webp';
import posterCrossBodyCrunch from './cross-body-crunch.webp';
import posterCrossBodyShoulderStretch from './cross-body-shoulder-stretch.webp';
import posterCrunch from './crunch.webp';
import posterDeadBug from './dead-bug.webp';
import posterDeadHang from './dead-hang.webp';
import posterDeclineBarbellBenchPress from './decline-barbell-bench-press.webp';
import posterDeclineCrunch from './decline-crunch.webp';
import posterDeclinePushUp from './decline-push-up.webp';
import posterDeepSquatHold from './deep-squat-hold.webp';
import posterDiamondPushUp from './diamond-push-up.webp';
import posterDonkeyKick from './donkey-kick.webp';
import posterDoubleUnders from './double-unders.webp';
import posterDownwardDog from './downward-dog.webp';
import posterDumbbellBenchPress from './dumbbell-bench-press.webp';
import posterDumbbellCalfRaise from './dumbbell-calf-raise.webp';
import posterDumbbellCurl from './dumbbell-curl.webp';
import posterDumbbellFloorPress from './dumbbell-floor-press.webp';
import posterDumbbellFly from './dumbbell-fly.webp';
import posterDumbbellFrontRaise from './dumbbell-front-raise.webp';
import posterDumbbellFrontSquat from './dumbbell-front-squat.webp';
import posterDumbbellGluteBridge from './dumbbell-glute-bridge.webp';
import posterDumbbellLateralRaise from './dumbbell-lateral-raise.webp';
import posterDumbbellOverheadPress from './dumbbell-overhead-press.webp';
import posterDumbbellOverheadTricepsExtension from './dumbbell-overhead-triceps-extension.webp';
import posterDumbbellPreacherCurl from './dumbbell-preacher-curl.webp';
import posterDumbbellPullover from './dumbbell-pullover.webp';
import posterDumbbellReverseFly from './dumbbell-reverse-fly.webp';
import posterDumbbellReverseLunge from './dumbbell-reverse-lunge.webp';
import posterDumbbellRomanianDeadlift from './dumbbell-romanian-deadlift.webp';
import posterDumbbellShrug from './dumbbell-shrug.webp';
import posterDumbbellSideBend from './dumbbell-side-bend.webp';
import posterDumbbellSingleLegDeadlift from './dumbbell-single-leg-deadlift.webp';
import posterDumbbellStepUp from './dumbbell-step-up.webp';
import posterDumbbellThruster from './dumbbell-thruster.webp';
import posterDumbbellWalkingLunge from './dumbbell-walking-lunge.webp';
import posterDumbbellWristCurl from './dumbbell-wrist-curl.webp';
import posterEagleArms from './eagle-arms.webp';
import posterEllipticalTrainer from './elliptical-trainer.webp';
import posterEzBarCurl from './ez-bar-curl.webp';
import posterFacePull from './face-pull.webp';
import posterFarmersCarry from './farmers-carry.webp';
import posterFigureFourStretch from './figure-four-stretch.webp';
import posterForwardLunge from './forward-lunge.webp';
import posterFrogPump from './frog-pump.webp';
import posterFrogStretch from './frog-stretch.webp';
import posterFrontKicks from './front-kicks.webp';
import posterGluteBridge from './glute-bridge.webp';
import posterGluteBridgeMarch from './glute-bridge-march.webp';
import posterGobletSquat from './goblet-squat.webp';
import posterGrapevine from './grapevine.webp';
import posterHackSquat from './hack-squat.webp';
import posterHalfSquat from './half-squat.webp';
import posterHammerCurl from './hammer-curl.webp';
import posterHamstringWalkout from './hamstring-walkout.webp';
import posterHangingKneeRaise from './hanging-knee-raise.webp';
import posterHangingLegRaise from './hanging-leg-raise.webp';
import posterHappyBaby from './happy-baby.webp';
import posterHeelDigs from './heel-digs.webp';
import posterHeelTap from './heel-tap.webp';
import posterHighKnees from './high-knees.webp';
import posterHipCircles from './hip-circles.webp';
import posterHipGateOpeners from './hip-gate-openers.webp';
import posterHollowHold from './hollow-hold.webp';
import posterInchworm from './inchworm.webp';
import posterInclineBarbellBenchPress from './incline-barbell-bench-press.webp';
import posterInclineDumbbellBenchPress from './incline-dumbbell-bench-press.webp';
import posterInclineDumbbellCurl from './incline-dumbbell-curl.webp';
import posterInclineMachineChestPress from './incline-machine-chest-press.webp';
import posterInclinePushUp from './incline-push-up.webp';
import posterInclineTreadmillWalk from './incline-treadmill-walk.webp';
import posterInnerThighLift from './inner-thigh-lift.webp';
import posterInvertedRow from './inverted-row.webp';
import posterIsoLateralLowRow from './iso-lateral-low-row.webp';
import posterIsoLateralRow from './iso-lateral-row.webp';
import posterJmPress from './jm-press.webp';
import posterJogInPlace from './jog-in-place.webp';
import posterJumpRope from './jump-rope.webp';
import posterJumpSquat from './jump-squat.webp';
import posterJumpingJacks from './jumping-jacks.webp';
import posterJumpingLunge from './jumping-lunge.webp';
import posterKettlebellDeadlift from './kettlebell-deadlift.webp';
import posterKettlebellFloorPress from './kettlebell-floor-press.webp';
import posterKettlebellGobletSquat from './kettlebell-goblet-squat.webp';
import posterKettlebellOverheadPress from './kettlebell-overhead-press.webp';
import posterKettlebellReverseLunge from './kettlebell-reverse-lunge.webp';
import posterKettlebellRow from './kettlebell-row.webp';
import posterKettlebellSwing from './kettlebell-swing.webp';
import posterKneeLiftAndPull from './knee-lift-and-pull.webp';
import posterKneePlank from './knee-plank.webp';
import posterKneePushUp from './knee-push-up.webp';
import posterKneeSidePlank from './knee-side-plank.webp';
import posterKneeStrikes from './knee-strikes.webp';
import posterKneeToWallAnkleRock from './knee-to-wall-ankle-rock.webp';
import posterKneelingHipFlexorStretch from './kneeling-hip-flexor-stretch.webp';
import posterKneelingPikePushUp from './kneeling-pike-push-up.webp';
import posterKneelingShinStretch from './kneeling-shin-stretch.webp';
import posterKneesToChestStretch from './knees-to-chest-stretch.webp';
import posterLandmineChestPress from './landmine-chest-press.webp';
import posterLandminePress from './landmine-press.webp';
import posterLandmineRomanianDeadlift from './landmine-romanian-deadlift.webp';
import posterLandmineSquat from './landmine-squat.webp';
import posterLatPulldown from './lat-pulldown.webp';
import posterLateralLegSwings from './lateral-leg-swings.webp';
import posterLateralLunge from './lateral-lunge.webp';
import posterLateralShuffle from './lateral-shuffle.webp';
import posterLegExtension from './leg-extension.webp';
import posterLegPress from './leg-press.webp';
import posterLegPressCalfRaise from './leg-press-calf-raise.webp';
import posterLegSwings from './leg-swings.webp';
import posterLowImpactAerobics from './low-impact-aerobics.webp';
import posterLyingHamstringStretch from './lying-hamstring-stretch.webp';
import posterLyingLegCurl from './lying-leg-curl.webp';
import posterLyingLegRaise from './lying-leg-raise.webp';
import posterMachineCalfExtension from './machine-calf-extension.webp';
import posterMachineChestFly from './machine-chest-fly.webp';
import posterMachineChestPress from './machine-chest-press.webp';
import posterMachineCrunch from './machine-crunch.webp';
import posterMachineDip from './machine-dip.webp';
import posterMachineHipAbduction from './machine-hip-abduction.webp';
import posterMachineHipAdduction from './machine-hip-adduction.webp';
import posterMachineHipThrust from './machine-hip-thrust.webp';
import posterMachineLatPulldown from './machine-lat-pulldown.webp';
import posterMachineLateralRaise from './machine-lateral-raise.webp';
import posterMachinePreacherCurl from './machine-preacher-curl.webp';
import posterMachinePullover from './machine-pullover.webp';
import posterMachineReverseFly from './machine-reverse-fly.webp';
import posterMachineRow from './machine-row.webp';
import posterMachineShoulderPress from './machine-shoulder-press.webp';
import posterMachineStandingCalfRaise from './machine-standing-calf-raise.webp';
import posterMachineTricepsExtension from './machine-triceps-extension.webp';
import posterMarchInPlace from './march-in-place.webp';
import posterMedicineBallSlam from './medicine-ball-slam.webp';
import posterMountainClimbers from './mountain-climbers.webp';
import posterNeckRotationStretch from './neck-rotation-stretch.webp';
import posterNegativePullUp from './negative-pull-up.webp';
import posterOneArmDumbbellRow from './one-arm-dumbbell-row.webp';
import posterOpenBook from './open-book.webp';
import posterOutdoorRun from './outdoor-run.webp';
import posterOverheadTricepsStretch from './overhead-triceps-stretch.webp';
import posterPallofPress from './pallof-press.webp';
import posterPauseSquat from './pause-squat.webp';
import posterPelvicTilts from './pelvic-tilts.webp';
import posterPendlayRow from './pendlay-row.webp';
import posterPigeonPose from './pigeon-pose.webp';
import posterPikePushUp from './pike-push-up.webp';
import posterPistolSquat from './pistol-squat.webp';
import posterPlank from './plank.webp';
import posterPlankJacks from './plank-jacks.webp';
import posterPlankShoulderTap from './plank-shoulder-tap.webp';
import posterPowerClean from './power-clean.webp';
import posterPronePulldown from './prone-pulldown.webp';
import posterProneTRaise from './prone-t-raise.webp';
import posterProneWRaise from './prone-w-raise.webp';
import posterProneYRaise from './prone-y-raise.webp';
import posterPullUp from './pull-up.webp';
import posterPuppyPose from './puppy-pose.webp';
import posterPushPress from './push-press.webp';
import posterPushUp from './push-up.webp';
import posterRecumbentBike from './recumbent-bike.webp';
import posterReverseCrunch from './reverse-crunch.webp';
import posterReverseElbowPushUp from './reverse-elbow-push-up.webp';
import posterReverseLunge from './reverse-lunge.webp';
import posterReverseNordicCurl from './reverse-nordic-curl.webp';
import posterReverseSnowAngel from './reverse-snow-angel.webp';
import posterRomanianDeadlift from './romanian-deadlift.webp';
import posterRopePushdown from './rope-pushdown.webp';
import posterRowingMachine from './rowing-machine.webp';
import posterRowingSprints from './rowing-sprints.webp';
import posterRussianTwist from './russian-twist.webp';
import posterScapularPullUp from './scapular-pull-up.webp';
import posterSeatedCableRow from './seated-cable-row.webp';
import posterSeatedCalfRaise from './seated-calf-raise.webp';
import posterSeatedDumbbellShoulderPress from './seated-dumbbell-shoulder-press.webp';
import posterSeatedForwardFold from './seated-forward-fold.webp';
import posterSeatedLegCurl from './seated-leg-curl.webp';
import posterSeatedLegPress from './seated-leg-press.webp';
import posterSeatedStraddleStretch from './seated-straddle-stretch.webp';
import posterShadowBoxing from './shadow-boxing.webp';
import posterShoulderRolls from './shoulder-rolls.webp';
import posterSideLyingLegRaise from './side-lying-leg-raise.webp';
import posterSideLyingQuadStretch from './side-lying-quad-stretch.webp';
import posterSidePlank from './side-plank.webp';
import posterSideStepTouch from './side-step-touch.webp';
import posterSingleArmLatPulldown from './single-arm-lat-pulldown.webp';
import posterSingleLegCalfRaise from './single-leg-calf-raise.webp';
import posterSingleLegDeadlift from './single-leg-deadlift.webp';
import posterSingleLegGluteBridge from './single-leg-glute-bridge.webp';
import posterSitUp from './sit-up.webp';
import posterSkaterHops from './skater-hops.webp';
import posterSkaterSquat from './skater-squat.webp';
import posterSkaterSteps from './skater-steps.webp';
import posterSkiErg from './ski-erg.webp';
import posterSkullCrusher from './skull-crusher.webp';
import posterSmithMachineBenchPress from './smith-machine-bench-press.webp';
import posterSmithMachineCalfRaise from './smith-machine-calf-raise.webp';
import posterSmithMachineSquat from './smith-machine-squat.webp';
import posterSnatch from './snatch.webp';
import posterSphinxPose from './sphinx-pose.webp';
import posterSphinxPushUp from './sphinx-push-up.webp';
import posterSplitSquat from './split-squat.webp';
import posterSquatAndReach from './squat-and-reach.webp';
import posterStairClimber from './stair-climber.webp';
import posterStandingHamstringStretch from './standing-hamstring-stretch.webp';
import posterStandingOuterHipStretch from './standing-outer-hip-stretch.webp';
import posterStandingQuadStretch from './standing-quad-stretch.webp';
import posterStandingRollDown from './standing-roll-down.webp';
import posterStandingSideCrunch from './standing-side-crunch.webp';
import posterStandingSideStretch from './standing-side-stretch.webp';
import posterStandingTorsoTwist from './standing-torso-twist.webp';
import posterStationaryBike from './stationary-bike.webp';
import posterStepAerobics from './step-aerobics.webp';
import posterStepAndCurl from './step-and-curl.webp';
import posterStepBackBurpee from './step-back-burpee.webp';
import posterStepJacks from './step-jacks.webp';
import posterStepUp from './step-up.webp';
import posterStraightArmPulldown from './straight-arm-pulldown.webp';
import posterSuitcaseCarry from './suitcase-carry.webp';
import posterSumoDeadlift from './sumo-deadlift.webp';
import posterSumoSquat from './sumo-squat.webp';
import posterSuperman from './superman.webp';
import posterSupineTwist from './supine-twist.webp';
import posterTBarRow from './t-bar-row.webp';
import posterTibialisRaise from './tibialis-raise.webp';
import posterTrapBarDeadlift from './trap-bar-deadlift.webp';
import posterTreadmillRun from './treadmill-run.webp';
import posterTricepsDip from './triceps-dip.webp';
import posterTricepsPushdown from './triceps-pushdown.webp';
import posterTuckJumps from './tuck-jumps.webp';
import posterTurkishGetUp from './turkish-get-up.webp';
import posterUpperBackStretch from './upper-back-stretch.webp';
import posterUpperTrapStretch from './upper-trap-stretch.webp';
import posterVUp from './v-up.webp';
import posterWallBall from './wall-ball.webp';
import posterWallBicepsStretch from './wall-biceps-stretch.webp';
import posterWallCalfStretch from './wall-calf-stretch.webp';
import posterWallChestStretch from './wall-chest-stretch.webp';
import posterWallElbowRow from './wall-elbow-row.webp';
import posterWallHandstandHold from './wall-handstand-hold.webp';
import posterWallHandstandPushUp from './wall-handstand-push-up.webp';
import posterWallHipHinge from './wall-hip-hinge.webp';
import posterWallLatStretch from './wall-lat-stretch.webp';
import posterWallPushUp from './wall-push-up.webp';
import posterWallSit from './wall-sit.webp';
import posterWallSlides from './wall-slides.webp';
import posterWallTricepsExtension from './wall-triceps-extension.webp';
import posterWideGripCableRow from './wide-grip-cable-row.webp';
import posterWorldsGreatestStretch from './worlds-greatest-stretch.webp';
import posterWristFlexorStretch from './wrist-flexor-stretch.webp';
import posterWristRocks from './wrist-rocks.webp';

/** Each clip's still, by video id. */
export const posters: Record<string, number> = {
  '90-90-hip-switch': poster9090HipSwitch,
  'ab-wheel-rollout': posterAbWheelRollout,
  'adductor-rock-back': posterAdductorRockBack,
  'ankle-circles': posterAnkleCircles,
  'archer-push-up': posterArcherPushUp,
  'arm-circles': posterArmCircles,
  'arm-swings': posterArmSwings,
  'arnold-press': posterArnoldPress,
  'assisted-dip': posterAssistedDip,
  'assisted-pull-up': posterAssistedPullUp,
  'back-extension': posterBackExtension,
  'band-chest-press': posterBandChestPress,
  'band-curl': posterBandCurl,
  'band-external-rotation': posterBandExternalRotation,
  'band-glute-bridge': posterBandGluteBridge,
  'band-lateral-raise': posterBandLateralRaise,
  'band-lateral-walk': posterBandLateralWalk,
  'band-overhead-press': posterBandOverheadPress,
  'band-overhead-triceps-extension': posterBandOverheadTricepsExtension,
  'band-pass-through': posterBandPassThrough,
  'band-pull-apart': posterBandPullApart,
  'band-pulldown': posterBandPulldown,
  'band-romanian-deadlift': posterBandRomanianDeadlift,
  'band-seated-row': posterBandSeatedRow,
  'band-split-squat': posterBandSplitSquat,
  'band-squat': posterBandSquat,
  'barbell-back-squat': posterBarbellBackSquat,
  'barbell-bench-press': posterBarbellBenchPress,
  'barbell-box-squat': posterBarbellBoxSquat,
  'barbell-curl': posterBarbellCurl,
  'barbell-deadlift': posterBarbellDeadlift,
  'barbell-floor-press': posterBarbellFloorPress,
  'barbell-front-squat': posterBarbellFrontSquat,
  'barbell-glute-bridge': posterBarbellGluteBridge,
  'barbell-good-morning': posterBarbellGoodMorning,
  'barbell-hip-thrust': posterBarbellHipThrust,
  'barbell-lunge': posterBarbellLunge,
  'barbell-overhead-press': posterBarbellOverheadPress,
  'barbell-preacher-curl': posterBarbellPreacherCurl,
  'barbell-row': posterBarbellRow,
  'barbell-shrug': posterBarbellShrug,
  'barbell-upright-row': posterBarbellUprightRow,
  'barbell-wrist-extension': posterBarbellWristExtension,
  'bear-crawl': posterBearCrawl,
  'behind-the-back-wrist-curl': posterBehindTheBackWristCurl,
  'bench-dip': posterBenchDip,
  'bent-knee-calf-stretch': posterBentKneeCalfStretch,
  'bent-knee-windshield-wiper': posterBentKneeWindshieldWiper,
  'bent-over-dumbbell-row': posterBentOverDumbbellRow,
  'bicycle-crunch': posterBicycleCrunch,
  'bike-sprints': posterBikeSprints,
  'bird-dog': posterBirdDog,
  'bodyweight-good-morning': posterBodyweightGoodMorning,
  'bodyweight-squat': posterBodyweightSquat,
  'box-jump': posterBoxJump,
  'brisk-walk': posterBriskWalk,
  'bulgarian-split-squat': posterBulgarianSplitSquat,
  burpee: posterBurpee,
  'butt-kicks': posterButtKicks,
  'butterfly-stretch': posterButterflyStretch,
  'cable-chest-press': posterCableChestPress,
  'cable-crossover': posterCableCrossover,
  'cable-crunch': posterCableCrunch,
  'cable-curl': posterCableCurl,
  'cable-glute-kickback': posterCableGluteKickback,
  'cable-lateral-raise': posterCableLateralRaise,
  'cable-overhead-triceps-extension': posterCableOverheadTricepsExtension,
  'cable-pull-through': posterCablePullThrough,
  'cable-reverse-fly': posterCableReverseFly,
  'cable-shoulder-press': posterCableShoulderPress,
  'cable-squat': posterCableSquat,
  'cable-woodchop': posterCableWoodchop,
  'calf-raise': posterCalfRaise,
  'captains-chair-knee-raise': posterCaptainsChairKneeRaise,
  'cat-cow': posterCatCow,
  'chest-dip': posterChestDip,
  'chest-opener': posterChestOpener,
  'chest-supported-dumbbell-row': posterChestSupportedDumbbellRow,
  'childs-pose': posterChildsPose,
  'chin-up': posterChinUp,
  clamshell: posterClamshell,
  clean: posterClean,
  'close-grip-bench-press': posterCloseGripBenchPress,
  'close-grip-lat-pulldown': posterCloseGripLatPulldown,
  'cobra-stretch': posterCobraStretch,
  'concentration-curl': posterConcentrationCurl,
  'cossack-squat': posterCossackSquat,
  'couch-stretch': posterCouchStretch,
  'cross-body-crunch': posterCrossBodyCrunch,
  'cross-body-shoulder-stretch': posterCrossBodyShoulderStretch,
  crunch: posterCrunch,
  'dead-bug': posterDeadBug,
  'dead-hang': posterDeadHang,
  'decline-barbell-bench-press': posterDeclineBarbellBenchPress,
  'decline-crunch': posterDeclineCrunch,
  'decline-push-up': posterDeclinePushUp,
  'deep-squat-hold': posterDeepSquatHold,
  'diamond-push-up': posterDiamondPushUp,
  'donkey-kick': posterDonkeyKick,
  'double-unders': posterDoubleUnders,
  'downward-dog': posterDownwardDog,
  'dumbbell-bench-press': posterDumbbellBenchPress,
  'dumbbell-calf-raise': posterDumbbellCalfRaise,
  'dumbbell-curl': posterDumbbellCurl,
  'dumbbell-floor-press': posterDumbbellFloorPress,
  'dumbbell-fly': posterDumbbellFly,
  'dumbbell-front-raise': posterDumbbellFrontRaise,
  'dumbbell-front-squat': posterDumbbellFrontSquat,
  'dumbbell-glute-bridge': posterDumbbellGluteBridge,
  'dumbbell-lateral-raise': posterDumbbellLateralRaise,
  'dumbbell-overhead-press': posterDumbbellOverheadPress,
  'dumbbell-overhead-triceps-extension': posterDumbbellOverheadTricepsExtension,
  'dumbbell-preacher-curl': posterDumbbellPreacherCurl,
  'dumbbell-pullover': posterDumbbellPullover,
  'dumbbell-reverse-fly': posterDumbbellReverseFly,
  'dumbbell-reverse-lunge': posterDumbbellReverseLunge,
  'dumbbell-romanian-deadlift': posterDumbbellRomanianDeadlift,
  'dumbbell-shrug': posterDumbbellShrug,
  'dumbbell-side-bend': posterDumbbellSideBend,
  'dumbbell-single-leg-deadlift': posterDumbbellSingleLegDeadlift,
  'dumbbell-step-up': posterDumbbellStepUp,
  'dumbbell-thruster': posterDumbbellThruster,
  'dumbbell-walking-lunge': posterDumbbellWalkingLunge,
  'dumbbell-wrist-curl': posterDumbbellWristCurl,
  'eagle-arms': posterEagleArms,
  'elliptical-trainer': posterEllipticalTrainer,
  'ez-bar-curl': posterEzBarCurl,
  'face-pull': posterFacePull,
  'farmers-carry': posterFarmersCarry,
  'figure-four-stretch': posterFigureFourStretch,
  'forward-lunge': posterForwardLunge,
  'frog-pump': posterFrogPump,
  'frog-stretch': posterFrogStretch,
  'front-kicks': posterFrontKicks,
  'glute-bridge': posterGluteBridge,
  'glute-bridge-march': posterGluteBridgeMarch,
  'goblet-squat': posterGobletSquat,
  grapevine: posterGrapevine,
  'hack-squat': posterHackSquat,
  'half-squat': posterHalfSquat,
  'hammer-curl': posterHammerCurl,
  'hamstring-walkout': posterHamstringWalkout,
  'hanging-knee-raise': posterHangingKneeRaise,
  'hanging-leg-raise': posterHangingLegRaise,
  'happy-baby': posterHappyBaby,
  'heel-digs': posterHeelDigs,
  'heel-tap': posterHeelTap,
  'high-knees': posterHighKnees,
  'hip-circles': posterHipCircles,
  'hip-gate-openers': posterHipGateOpeners,
  'hollow-hold': posterHollowHold,
  inchworm: posterInchworm,
  'incline-barbell-bench-press': posterInclineBarbellBenchPress,
  'incline-dumbbell-bench-press': posterInclineDumbbellBenchPress,
  'incline-dumbbell-curl': posterInclineDumbbellCurl,
  'incline-machine-chest-press': posterInclineMachineChestPress,
  'incline-push-up': posterInclinePushUp,
  'incline-treadmill-walk': posterInclineTreadmillWalk,
  'inner-thigh-lift': posterInnerThighLift,
  'inverted-row': posterInvertedRow,
  'iso-lateral-low-row': posterIsoLateralLowRow,
  'iso-lateral-row': posterIsoLateralRow,
  'jm-press': posterJmPress,
  'jog-in-place': posterJogInPlace,
  'jump-rope': posterJumpRope,
  'jump-squat': posterJumpSquat,
  'jumping-jacks': posterJumpingJacks,
  'jumping-lunge': posterJumpingLunge,
  'kettlebell-deadlift': posterKettlebellDeadlift,
  'kettlebell-floor-press': posterKettlebellFloorPress,
  'kettlebell-goblet-squat': posterKettlebellGobletSquat,
  'kettlebell-overhead-press': posterKettlebellOverheadPress,
  'kettlebell-reverse-lunge': posterKettlebellReverseLunge,
  'kettlebell-row': posterKettlebellRow,
  'kettlebell-swing': posterKettlebellSwing,
  'knee-lift-and-pull': posterKneeLiftAndPull,
  'knee-plank': posterKneePlank,
  'knee-push-up': posterKneePushUp,
  'knee-side-plank': posterKneeSidePlank,
  'knee-strikes': posterKneeStrikes,
  'knee-to-wall-ankle-rock': posterKneeToWallAnkleRock,
  'kneeling-hip-flexor-stretch': posterKneelingHipFlexorStretch,
  'kneeling-pike-push-up': posterKneelingPikePushUp,
  'kneeling-shin-stretch': posterKneelingShinStretch,
  'knees-to-chest-stretch': posterKneesToChestStretch,
  'landmine-chest-press': posterLandmineChestPress,
  'landmine-press': posterLandminePress,
  'landmine-romanian-deadlift': posterLandmineRomanianDeadlift,
  'landmine-squat': posterLandmineSquat,
  'lat-pulldown': posterLatPulldown,
  'lateral-leg-swings': posterLateralLegSwings,
  'lateral-lunge': posterLateralLunge,
  'lateral-shuffle': posterLateralShuffle,
  'leg-extension': posterLegExtension,
  'leg-press': posterLegPress,
  'leg-press-calf-raise': posterLegPressCalfRaise,
  'leg-swings': posterLegSwings,
  'low-impact-aerobics': posterLowImpactAerobics,
  'lying-hamstring-stretch': posterLyingHamstringStretch,
  'lying-leg-curl': posterLyingLegCurl,
  'lying-leg-raise': posterLyingLegRaise,
  'machine-calf-extension': posterMachineCalfExtension,
  'machine-chest-fly': posterMachineChestFly,
  'machine-chest-press': posterMachineChestPress,
  'machine-crunch': posterMachineCrunch,
  'machine-dip': posterMachineDip,
  'machine-hip-abduction': posterMachineHipAbduction,
  'machine-hip-adduction': posterMachineHipAdduction,
  'machine-hip-thrust': posterMachineHipThrust,
  'machine-lat-pulldown': posterMachineLatPulldown,
  'machine-lateral-raise': posterMachineLateralRaise,
  'machine-preacher-curl': posterMachinePreacherCurl,
  'machine-pullover': posterMachinePullover,
  'machine-reverse-fly': posterMachineReverseFly,
  'machine-row': posterMachineRow,
  'machine-shoulder-press': posterMachineShoulderPress,
  'machine-standing-calf-raise': posterMachineStandingCalfRaise,
  'machine-triceps-extension': posterMachineTricepsExtension,
  'march-in-place': posterMarchInPlace,
  'medicine-ball-slam': posterMedicineBallSlam,
  'mountain-climbers': posterMountainClimbers,
  'neck-rotation-stretch': posterNeckRotationStretch,
  'negative-pull-up': posterNegativePullUp,
  'one-arm-dumbbell-row': posterOneArmDumbbellRow,
  'open-book': posterOpenBook,
  'outdoor-run': posterOutdoorRun,
  'overhead-triceps-stretch': posterOverheadTricepsStretch,
  'pallof-press': posterPallofPress,
  'pause-squat': posterPauseSquat,
  'pelvic-tilts': posterPelvicTilts,
  'pendlay-row': posterPendlayRow,
  'pigeon-pose': posterPigeonPose,
  'pike-push-up': posterPikePushUp,
  'pistol-squat': posterPistolSquat,
  plank: posterPlank,
  'plank-jacks': posterPlankJacks,
  'plank-shoulder-tap': posterPlankShoulderTap,
  'power-clean': posterPowerClean,
  'prone-pulldown': posterPronePulldown,
  'prone-t-raise': posterProneTRaise,
  'prone-w-raise': posterProneWRaise,
  'prone-y-raise': posterProneYRaise,
  'pull-up': posterPullUp,
  'puppy-pose': posterPuppyPose,
  'push-press': posterPushPress,
  'push-up': posterPushUp,
  'recumbent-bike': posterRecumbentBike,
  'reverse-crunch': posterReverseCrunch,
  'reverse-elbow-push-up': posterReverseElbowPushUp,
  'reverse-lunge': posterReverseLunge,
  'reverse-nordic-curl': posterReverseNordicCurl,
  'reverse-snow-angel': posterReverseSnowAngel,
  'romanian-deadlift': posterRomanianDeadlift,
  'rope-pushdown': posterRopePushdown,
  'rowing-machine': posterRowingMachine,
  'rowing-sprints': posterRowingSprints,
  'russian-twist': posterRussianTwist,
  'scapular-pull-up': posterScapularPullUp,
  'seated-cable-row': posterSeatedCableRow,
  'seated-calf-raise': posterSeatedCalfRaise,
  'seated-dumbbell-shoulder-press': posterSeatedDumbbellShoulderPress,
  'seated-forward-fold': posterSeatedForwardFold,
  'seated-leg-curl': posterSeatedLegCurl,
  'seated-leg-press': posterSeatedLegPress,
  'seated-straddle-stretch': posterSeatedStraddleStretch,
  'shadow-boxing': posterShadowBoxing,
  'shoulder-rolls': posterShoulderRolls,
  'side-lying-leg-raise': posterSideLyingLegRaise,
  'side-lying-quad-stretch': posterSideLyingQuadStretch,
  'side-plank': posterSidePlank,
  'side-step-touch': posterSideStepTouch,
  'single-arm-lat-pulldown': posterSingleArmLatPulldown,
  'single-leg-calf-raise': posterSingleLegCalfRaise,
  'single-leg-deadlift': posterSingleLegDeadlift,
  'single-leg-glute-bridge': posterSingleLegGluteBridge,
  'sit-up': posterSitUp,
  'skater-hops': posterSkaterHops,
  'skater-squat': posterSkaterSquat,
  'skater-steps': posterSkaterSteps,
  'ski-erg': posterSkiErg,
  'skull-crusher': posterSkullCrusher,
  'smith-machine-bench-press': posterSmithMachineBenchPress,
  'smith-machine-calf-raise': posterSmithMachineCalfRaise,
  'smith-machine-squat': posterSmithMachineSquat,
  snatch: posterSnatch,
  'sphinx-pose': posterSphinxPose,
  'sphinx-push-up': posterSphinxPushUp,
  'split-squat': posterSplitSquat,
  'squat-and-reach': posterSquatAndReach,
  'stair-climber': posterStairClimber,
  'standing-hamstring-stretch': posterStandingHamstringStretch,
  'standing-outer-hip-stretch': posterStandingOuterHipStretch,
  'standing-quad-stretch': posterStandingQuadStretch,
  'standing-roll-down': posterStandingRollDown,
  'standing-side-crunch': posterStandingSideCrunch,
  'standing-side-stretch': posterStandingSideStretch,
  'standing-torso-twist': posterStandingTorsoTwist,
  'stationary-bike': posterStationaryBike,
  'step-aerobics': posterStepAerobics,
  'step-and-curl': posterStepAndCurl,
  'step-back-burpee': posterStepBackBurpee,
  'step-jacks': posterStepJacks,
  'step-up': posterStepUp,
  'straight-arm-pulldown': posterStraightArmPulldown,
  'suitcase-carry': posterSuitcaseCarry,
  'sumo-deadlift': posterSumoDeadlift,
  'sumo-squat': posterSumoSquat,
  superman: posterSuperman,
  'supine-twist': posterSupineTwist,
  't-bar-row': posterTBarRow,
  'tibialis-raise': posterTibialisRaise,
  'trap-bar-deadlift': posterTrapBarDeadlift,
  'treadmill-run': posterTreadmillRun,
  'triceps-dip': posterTricepsDip,
  'triceps-pushdown': posterTricepsPushdown,
  'tuck-jumps': posterTuckJumps,
  'turkish-get-up': posterTurkishGetUp,
  'upper-back-stretch': posterUpperBackStretch,
  'upper-trap-stretch': posterUpperTrapStretch,
  'v-up': posterVUp,
  'wall-ball': posterWallBall,
  'wall-biceps-stretch': posterWallBicepsStretch,
  'wall-calf-stretch': posterWallCalfStretch,
  'wall-chest-stretch': posterWallChestStretch,
  'wall-elbow-row': posterWallElbowRow,
  'wall-handstand-hold': posterWallHandstandHold,
  'wall-handstand-push-up': posterWallHandstandPushUp,
  'wall-hip-hinge': posterWallHipHinge,
  'wall-lat-stretch': posterWallLatStretch,
  'wall-push-up': posterWallPushUp,
  'wall-sit': posterWallSit,
  'wall-slides': posterWallSlides,
  'wall-triceps-extension': posterWallTricepsExtension,
  'wide-grip-cable-row': posterWideGripCableRow,
  'worlds-greatest-stretch': posterWorldsGreatestStretch,
  'wrist-flexor-stretch': posterWristFlexorStretch,
  'wrist-rocks': posterWristRocks,
};
