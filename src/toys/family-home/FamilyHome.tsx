import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { familyHomeArt } from '@/assets/art/family_home';
import type { SoundName } from '@/assets/sounds';
import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { distance, least, rectAround, type Point } from '@/utils/geometry';

import { Bathroom } from './Bathroom';
import { Bedroom } from './Bedroom';
import {
  MORNING,
  moveTo,
  nextPlace,
  PEOPLE,
  PLACES,
  ROOMS,
  whoIsAt,
  type Person,
  type Place,
  type Room,
} from './household';
import { Kitchen } from './Kitchen';
import { fittingAt, house, placeAt } from './layout';

const WELCOMES = {
  bathroom: { sound: 'splash', word: 'bubble' },
  bedroom: { sound: 'swish', word: 'good_night' },
  kitchen: { sound: 'munch', word: 'yummy' },
  lounge: { sound: 'boing', word: 'sofa' },
} satisfies Record<Room, { sound: SoundName; word: string }>;

export function FamilyHome(): ReactElement {
  const stage = useStage();
  const { voice } = usePlay();
  const [household, setHousehold] = useState(MORNING);
  const settledIn = (room: Room): Person | undefined => whoIsAt(household, { room, settled: true });

  const send = (person: Person, place: Place): void => {
    setHousehold((before) => moveTo(before, person, place));
    if (!place.settled) return voice.sound('drop');
    const { sound, word } = WELCOMES[place.room];
    voice.sound(sound);
    voice.say(person, word);
  };
  const nearest = (point: Point): Place | undefined =>
    least(PLACES, (place) => distance(placeAt(stage, place), point));

  return (
    <>
      <Backdrop colour={colours.sky} sheets={house} />
      <Bedroom sleeper={settledIn('bedroom')} />
      <Bathroom bather={settledIn('bathroom')} />
      <Kitchen diner={settledIn('kitchen')} />
      <Scenery art={familyHomeArt.picture} at={fittingAt(stage, 'picture')} size={62} layer={-2} />
      <Piece
        name="sofa"
        word="sofa"
        sound="boing"
        art={things.sofa}
        at={fittingAt(stage, 'sofa')}
        size={132}
        layer={-1}
        reaction="squash"
      />
      <Piece
        name="cat"
        word="cat"
        sound="cat"
        art={things.cat}
        at={fittingAt(stage, 'cat')}
        size={56}
        idle="breathe"
      />
      {ROOMS.map((room) => (
        <Spot
          key={room}
          name={room}
          box={rectAround(placeAt(stage, { room, settled: true }), 80)}
        />
      ))}
      {PEOPLE.map((person) => {
        const size = person === 'baby' ? 72 : 94;
        const hat = { width: 38 * stage.unit, height: 26 * stage.unit };
        return (
          <Piece
            key={person}
            name={person}
            word={person}
            sound={person === 'baby' ? 'giggle' : 'pick'}
            art={things[person]}
            at={placeAt(stage, household[person])}
            size={size}
            gait="leap"
            idle="breathe"
            onDrop={(point) => send(person, nearest(point) ?? household[person])}
            onTap={() => send(person, nextPlace(household[person]))}
          >
            {settledIn('bathroom') === person && (
              <View style={{ marginBottom: (size - 8) * stage.unit }}>
                <Picture art={familyHomeArt.foam_hat} {...hat} />
              </View>
            )}
          </Piece>
        );
      })}
    </>
  );
}
