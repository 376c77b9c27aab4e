import type { Person } from '@giftshop/contract/personalization/person';
import { newId } from '../services/device/ids';
import { createPersistedStore } from './persisted';
import { onShopperLeft } from './session';

export const maxPeople = 8;

interface SavedPerson extends Person {
  id: string;
}

const nobody = { people: [] as SavedPerson[], chosenId: null as string | null };

/** "Shop for someone". These names stay on the phone: no request carries them. */
export const usePeople = createPersistedStore('people', nobody);

onShopperLeft(() => usePeople.setState(nobody));

export const chosenPerson = ({ people, chosenId } = usePeople.getState()) =>
  people.find(({ id }) => id === chosenId);

export const useChosenPerson = () => usePeople(chosenPerson);

export const choosePerson = (chosenId: string | null) => usePeople.setState({ chosenId });

/** Saves and chooses a person. A name that is already saved takes the new birth month. */
export function savePerson(person: Person): void {
  const others = usePeople.getState().people.filter(({ name }) => name !== person.name);
  const id = newId();
  usePeople.setState({ people: [...others, { ...person, id }], chosenId: id });
}

export const removePerson = (personId: string) =>
  usePeople.setState(({ people }) => ({ people: people.filter(({ id }) => id !== personId) }));
