import { MINIMUM_AGE } from '../accounts';
import { DATA_CATEGORIES, type DataCategory } from './dataCategories';
import type { LegalSection, LegalText, Operator } from './types';

function buildCategorySections(
  categories: Record<string, DataCategory>,
  labels: { purpose: string; retention: string },
): LegalSection[] {
  return Object.values(categories).map(({ title, contents, purpose, retention }) => ({
    heading: title,
    paragraphs: [contents],
    items: [`${labels.purpose} ${purpose}`, `${labels.retention} ${retention}`],
  }));
}

export function buildEnglishPrivacyNotice({ name, contactEmail }: Operator): LegalText {
  return {
    title: 'Privacy notice',
    summary: `${name} is responsible for your data on Afterglow. We use it to run the app and keep it safe. We don’t sell it. Here is what we keep, why, and for how long.`,
    sections: [
      ...buildCategorySections(DATA_CATEGORIES.en, { purpose: 'Why?', retention: 'How long?' }),
      {
        heading: 'Backups',
        paragraphs: [
          'After your data is deleted, copies can remain in our backups until those backups expire.',
        ],
      },
      {
        heading: 'Our grounds for using it',
        paragraphs: [
          'We use your data to provide the service you asked for, which includes ranking For you and suggestions by your interests and follows. We also use it in our legitimate interest to prevent abuse and fraud, and to meet legal duties.',
          'Usage is tracked across other companies’ apps only if you turn tracking on in Afterglow and allow it on your phone. It is off by default, and the app currently contains no tracking or analytics tools.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'Other members see your name, handle, picture, bio and interests. You choose who sees your posts and who can message you.',
          'Messages are not end-to-end encrypted. Our moderators can see content that is reported. They can’t open your conversation with Wisp, and see a reply only if you report it.',
        ],
      },
      {
        heading: 'Who we work with',
        paragraphs: [
          'Our hosting and e-mail providers process data on our behalf. Apple and Google take part when you sign in with them or buy coins. Your messages to Wisp, your mood and your interests go to an AI model that we run ourselves. We disclose data to authorities when the law requires it or to protect someone’s life or a child’s safety.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app stores your sign-in, recent content and unsent items so that it works offline. Signing out removes them.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          `In Settings you can correct your profile, download your data, withdraw a consent and delete your account. To object to a use of your data or ask us to restrict it, write to ${contactEmail}. You can also complain to your data protection authority.`,
        ],
      },
      {
        heading: 'Children',
        paragraphs: [
          `Afterglow is not for children under ${MINIMUM_AGE}. If you believe a younger child has an account, write to ${contactEmail} and we will close it.`,
        ],
      },
    ],
  };
}

export function buildFrenchPrivacyNotice({ name, contactEmail }: Operator): LegalText {
  return {
    title: 'Politique de confidentialité',
    summary: `${name} est responsable de vos données sur Afterglow. Elles servent à faire fonctionner l’application et à la garder sûre. Nous ne les vendons pas. Voici ce que nous conservons, pourquoi et combien de temps.`,
    sections: [
      ...buildCategorySections(DATA_CATEGORIES.fr, {
        purpose: 'Pourquoi\u00a0?',
        retention: 'Combien de temps\u00a0?',
      }),
      {
        heading: 'Sauvegardes',
        paragraphs: [
          'Après la suppression de vos données, des copies peuvent subsister dans nos sauvegardes jusqu’à l’expiration de celles-ci.',
        ],
      },
      {
        heading: 'Les bases de ces traitements',
        paragraphs: [
          'Vos données servent à fournir le service demandé, y compris à classer le fil Pour vous et les suggestions selon vos centres d’intérêt et vos abonnements. Elles servent aussi notre intérêt légitime à prévenir les abus et la fraude, et le respect de nos obligations légales.',
          'Le suivi dans les applications d’autres entreprises n’a lieu que si vous l’activez dans Afterglow et l’autorisez sur votre téléphone. Il est désactivé par défaut, et l’application ne contient aujourd’hui aucun outil de suivi ou de mesure d’audience.',
        ],
      },
      {
        heading: 'Qui les voit',
        paragraphs: [
          'Les autres membres voient votre nom, votre pseudo, votre photo, votre bio et vos centres d’intérêt. Vous choisissez qui voit vos publications et qui peut vous écrire.',
          'Les messages ne sont pas chiffrés de bout en bout. Notre équipe de modération peut voir les contenus signalés. Elle ne peut pas ouvrir votre conversation avec Wisp et ne voit une réponse que si vous la signalez.',
        ],
      },
      {
        heading: 'Avec qui nous travaillons',
        paragraphs: [
          'Nos prestataires d’hébergement et d’e-mail traitent des données pour notre compte. Apple et Google interviennent si vous les utilisez pour vous connecter ou acheter des pièces. Vos messages à Wisp, votre humeur et vos centres d’intérêt sont transmis à un modèle d’IA que nous exploitons nous-mêmes. Nous communiquons des données aux autorités lorsque la loi l’impose, ou pour protéger une vie ou un enfant.',
        ],
      },
      {
        heading: 'Sur votre téléphone',
        paragraphs: [
          'L’application garde votre connexion, les contenus récents et les envois en attente pour fonctionner hors ligne. La déconnexion les efface.',
        ],
      },
      {
        heading: 'Vos droits',
        paragraphs: [
          `Dans les réglages, vous pouvez corriger votre profil, télécharger vos données, retirer un consentement et supprimer votre compte. Pour vous opposer à un traitement ou en demander la limitation, écrivez à ${contactEmail}. Vous pouvez aussi saisir votre autorité de protection des données.`,
        ],
      },
      {
        heading: 'Enfants',
        paragraphs: [
          `Afterglow est interdit aux moins de ${MINIMUM_AGE} ans. Si vous pensez qu’un enfant plus jeune a un compte, écrivez à ${contactEmail} et nous le fermerons.`,
        ],
      },
    ],
  };
}
