import type { Random } from './random';
import { SAMPLE_PLAYER_IDS } from './sampleIds';

export type PlayerName = [firstName: string, lastName: string];

const splitWords = (text: string): string[] => text.trim().split(/\s+/);

export const FIRST_NAMES = splitWords(`
  Aaron Adam André Ben Bruno Callum Carlos Daniel Diego Elliot Emil Enzo Felix Harvey Hugo Ibrahim
  Isaac Jack Jamal João Jonas Kai Kofi Leon Lewis Luca Luis Marco Mateo Mikkel Milan Moussa Nathan
  Nico Noah Oliver Omar Oscar Pablo Rafael Reece Rúben Ryan Sam Theo Tomás Tyler Victor Yusuf Zach`);

const LAST_NAMES = splitWords(`
  Abara Acosta Adeyemi Afolabi Almeida Álvarez Amadi Antunes Aranda Asante Aydin Baptiste Barros
  Bauer Bellini Benali Bergström Bianchi Boateng Bondar Brandt Cabrera Camara Cardoso Carvalho
  Castaño Chevalier Cissé Coelho Conti Correia Costa Coulibaly Dahl Delgado Demir Diallo Doherty
  Donnelly Duarte Dubois Dumont Eklund Engel Escobar Esposito Falk Farrell Ferrari Ferreira Fischer
  Flores Fontaine Fraser Fuentes Galli Garnier Girard Guerrero Haddad Hansen Hartmann Hayashi
  Herrera Hoffmann Holm Horvat Ibáñez Ishida Jansen Jensen Jovanović Kamara Kane Karlsson Keita
  Keller Kovač Kowalski Krüger Lacroix Laurent Lindqvist Lombardi Lozano MacLeod Maguire Mancini
  Marchand Marín McBride Medina Meijer Mendes Mensah Molina Monteiro Morales Moreau Moretti Murphy
  Nakamura Navarro Ndiaye Nielsen Novak Nunes Nwosu Nyström O'Brien O'Shea Obi Okafor Okoro Ortega
  Osei Owusu Pacheco Park Pavlović Peeters Pereira Petit Pinto Quinn Ramos Reyes Ribeiro Ricci
  Richter Rivas Rocha Romano Rossi Roux Salgado Sanogo Santos Sato Schäfer Serrano Silva Smit
  Solberg Sørensen Sousa Sow Suárez Sylla Tanaka Tavares Teixeira Touré Traoré Valente Varga Vega
  Vidal Visser Vogel Walsh Weber Yildiz Zamora Zielinski`);

const LAST_NAME_PREFIXES = splitWords(`
  Ash Black Brad Brook Clay Cran Fair Far Gar Hal Har Haw Kings Lang Mar Mil Nor Oak Pem Red Stan
  Thorn West Whit`);
const LAST_NAME_SUFFIXES = splitWords('by croft field ford ley low more ton well wood');

/** Names that exercise search and truncation, by player id. */
export const FIXED_PLAYER_NAMES: Record<number, PlayerName> = {
  [SAMPLE_PLAYER_IDS.odegaard]: ['Martin', 'Ødegaard'],
  [SAMPLE_PLAYER_IDS.guehi]: ['Marc', 'Guéhi'],
  [SAMPLE_PLAYER_IDS.gross]: ['Pascal', 'Groß'],
  [SAMPLE_PLAYER_IDS.kadioglu]: ['Ferdi', 'Kadıoğlu'],
  192: ['Christopher', 'Featherstone-Hughes'],
  285: ['Maximilian', 'Van der Westhuizen'],
  660: ['Konstantinos', 'Papadimitriou'],
};

export function createLastNames(random: Random): string[] {
  const compoundNames = LAST_NAME_PREFIXES.flatMap((prefix) =>
    LAST_NAME_SUFFIXES.map((suffix) => prefix + suffix),
  );
  return random.shuffleItems([...LAST_NAMES, ...compoundNames]);
}
