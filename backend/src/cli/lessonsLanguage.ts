// Commander's own words, in the authors' language.
import type { Command } from 'commander';

const WORDS = {
  'Usage:': 'Usage :',
  'Arguments:': 'Arguments :',
  'Options:': 'Options :',
  'Commands:': 'Commandes :',
  'default:': 'par défaut :',
  'error: unknown command': 'Commande inconnue :',
  'error: unknown option': 'Option inconnue :',
  'error: missing required argument': 'Il manque l’argument',
  'error: required option': 'Il manque l’option',
  ' not specified': '',
  'error: option': 'Option',
  'argument missing': 'sans valeur',
  'is invalid.': 'refusé.',
  'Did you mean': 'Vouliez-vous dire',
};

const translate = (text: string) =>
  Object.entries(WORDS).reduce((done, [english, french]) => done.replace(english, french), text);

export const speakFrench = (command: Command): Command =>
  command
    .helpOption('-h, --help', 'affiche cette aide')
    .helpCommand(false)
    .configureHelp({ styleTitle: translate, styleDescriptionText: translate })
    .configureOutput({ outputError: (text, write) => write(translate(text)) });
