// The address of every screen. They are French, which keeps them clear of the API's routes.
import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { LESSON_TABS, type RootParams } from './routes';

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/')],
  // The return from the sign-in page belongs to expo-auth-session.
  filter: (url) => !/[?&]state=/.test(url),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'bienvenue',
      ProfilePicker: 'profils',
      ProfileForm: 'profil/:profileId?',
      Tabs: {
        screens: {
          Home: { path: 'accueil', alias: [''] },
          Subjects: 'matieres',
          Progress: 'progres',
          Account: 'compte',
        },
      },
      ChapterList: 'matieres/:subjectId',
      Lesson: {
        path: 'lecon/:lessonId/:tab?',
        parse: { tab: (name) => LESSON_TABS.find((tab) => tab === name) },
      },
      Quiz: 'quiz/:lessonId',
      Results: 'resultats/:attemptId',
      Exercise: 'exercices/:lessonId',
      Paywall: 'premium',
      ReadingComfort: 'compte/lecture',
      Storage: 'compte/stockage',
      DeleteAccount: 'compte/suppression',
      NotFound: '*',
    },
  },
};
