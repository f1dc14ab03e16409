import {
  drawBall,
  drawCone,
  drawCornerFlag,
  drawField,
  drawFloodlight,
  drawGoal,
  drawMedal,
  drawPlayer,
  drawTrophy,
  positionShape,
  repeatShape,
  SKIES,
} from './shapes';

const RED_KIT = '#d92b3a';
const BLUE_KIT = '#1f5fd0';

function drawTeam(pose: 'standing' | 'cheering', kitColor: string, shirtNumbers: readonly number[]): string[] {
  return shirtNumbers.map((number, index) =>
    positionShape(72 + index * 64, 250, 1.5, drawPlayer(pose, kitColor, number)),
  );
}

/** The layers of each picture, from back to front. */
export const SCENES = {
  scorer: [
    drawField(SKIES.sunset, 130),
    positionShape(150, 150, 0.9, drawGoal()),
    positionShape(120, 141, 0.45, drawBall()),
    positionShape(255, 215, 1.75, drawPlayer('cheering', RED_KIT, 9)),
  ],
  trophy: [
    drawField(SKIES.sunset, 190),
    positionShape(185, 262, 1.6, drawTrophy()),
    positionShape(285, 246, 1.2, drawBall()),
  ],
  celebration: [drawField(SKIES.day, 170), ...drawTeam('cheering', RED_KIT, [7, 10, 9, 4, 11])],
  goal: [drawField(SKIES.sunset), positionShape(200, 185, 1.35, drawGoal()), positionShape(230, 242, 1.6, drawBall())],
  shot: [
    drawField(SKIES.overcast),
    positionShape(150, 262, 2.2, drawPlayer('kicking', RED_KIT, 9)),
    positionShape(285, 228, 1, drawBall()),
  ],
  cones: [
    drawField(SKIES.day, 110),
    repeatShape(5, (index) => positionShape(310 - index * 48, 140 + index * 32, 0.6 + index * 0.3, drawCone())),
    positionShape(270, 240, 1.5, drawBall()),
  ],
  floodlights: [
    drawField(SKIES.night, 180),
    repeatShape(2, (index) => positionShape(95 + index * 210, 184, 1.1, drawFloodlight())),
    positionShape(200, 200, 0.7, drawGoal()),
    positionShape(170, 278, 1.1, drawPlayer('kicking', RED_KIT, 9)),
    positionShape(232, 262, 0.5, drawBall()),
  ],
  medal: [drawField(SKIES.day, 220), positionShape(200, 175, 1.4, drawMedal())],
  lineup: [
    drawField(SKIES.overcast, 170),
    positionShape(200, 190, 1.7, drawGoal()),
    ...drawTeam('standing', BLUE_KIT, [2, 5, 4, 3, 6]),
  ],
  corner: [
    drawField(SKIES.day, 130),
    positionShape(170, 205, 1.1, drawCornerFlag()),
    positionShape(215, 222, 1.2, drawBall()),
  ],
  clearance: [
    drawField(SKIES.day, 160),
    positionShape(160, 268, 2.2, drawPlayer('kicking', BLUE_KIT, 4)),
    positionShape(295, 110, 0.9, drawBall()),
  ],
  captain: [drawField(SKIES.sunset, 190), positionShape(200, 275, 2.5, drawPlayer('cheering', BLUE_KIT, 4))],
};

export type SceneName = keyof typeof SCENES;

/** Starts the `remoteId` of a sample picture, which continues with its scene's name. */
export const SAMPLE_ID_PREFIX = 'sample/';
