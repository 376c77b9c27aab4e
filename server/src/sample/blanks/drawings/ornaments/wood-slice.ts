import { mix } from '@giftshop/contract/personalization/colour';
import type { Draw } from '../../drawing';
import { brighten, deepen } from '../../paint/colour';
import { box, polar, fullTurn, xy } from '../../paint/geometry';
import { shadow } from '../../paint/shadows';
import { fill, place, radial, repeat, stroke, within } from '../../paint/svg';
import { flecks, punchedHole } from '../../paint/textures';
import { bow } from '../../props/trinkets';

const barkColour = '#5f4129';

export const woodSlice: Draw = ({ colour, accent, random }) => {
  const phase = random(0, fullTurn);
  const wobble = (angle: number) =>
    1 + 0.016 * Math.sin(3 * angle + phase) + 0.01 * Math.sin(5 * angle + 2 * phase);
  const ring = (radius: number, drift = 0) =>
    polar(
      500 + drift,
      586 + drift,
      (angle) => radius * wobble(angle) + 1.6 * Math.sin(9 * angle + radius / 22),
    );
  const bark = polar(500, 586, (angle) => 358 * wobble(angle) + random(-4, 4), 170);
  const face = ring(333);
  const plates = (count: number) =>
    repeat(count, () => {
      const [angle, reach] = [random(0, fullTurn), random(336, 356)];
      const at = (turned: number) =>
        xy(500 + reach * wobble(turned) * Math.cos(turned), 586 + reach * wobble(turned) * Math.sin(turned));
      return `M${at(angle)}L${at(angle + random(0.005, 0.04))}`;
    });
  const heartwood = radial(
    [0.53, 0.53, 0.53],
    [0, deepen(colour, 0.14)],
    [0.3, colour],
    [0.8, brighten(colour, 0.05)],
    [1, deepen(colour, 0.16)],
  );
  return {
    stage: 'hanging',
    body:
      shadow(bark, 28) +
      place(8, 9, fill(bark, deepen(barkColour, 0.6))) +
      fill(bark, barkColour) +
      stroke(plates(300), deepen(barkColour, 0.7), 4, 0.8) +
      stroke(plates(240), mix(barkColour, '#cbb08c', 0.45), 3, 0.75) +
      fill(face, heartwood) +
      within(
        face,
        repeat(27, (year) =>
          stroke(
            ring(8 + year * 12 + random(0, 7), (27 - year) * 0.7),
            deepen(colour, 0.5),
            random(1, 3.4),
            random(0.1, 0.26),
          ),
        ),
        stroke(
          repeat(46, (cut) => `M140 ${200 + cut * 17 + random(0, 9)}q360 -30 720 70`),
          deepen(colour, 0.4),
          1.2,
          0.09,
        ),
      ) +
      flecks(face, colour, 0.8, 3) +
      stroke(face, '#a4703c', 6) +
      punchedHole(500, 296, 12, colour) +
      fill(box(492, 170, 16, 128, 7), deepen(accent, 0.15)) +
      bow(500, 168, accent),
  };
};
