import { MINIMUM_AGE } from '../accounts';
import type { LegalText, Operator } from './types';

export function buildEnglishSafetyStandards({ name, contactEmail }: Operator): LegalText {
  return {
    title: 'Safety standards',
    summary: `These standards apply everywhere on Afterglow: profiles, posts, hubs, messages and lives. ${name} enforces them.`,
    sections: [
      {
        heading: 'What is not allowed',
        paragraphs: ['Treat people with respect. Don’t share or encourage:'],
        items: [
          'harassment, bullying, threats or hatred of people for who they are;',
          'sexually explicit content, or intimate images shared without consent;',
          'graphic violence, terrorism or violent extremism;',
          'suicide, self-harm or eating disorders, although you are welcome to talk about your experience and ask for help;',
          'scams, spam, impersonation or illegal goods;',
          'other people’s private information.',
        ],
      },
      {
        heading: 'Child safety',
        paragraphs: [
          'Afterglow prohibits child sexual abuse and exploitation in every form. This includes sexual material involving anyone under 18, whether real, drawn or generated, as well as grooming, sextortion, trafficking and sexual remarks about minors.',
          `When we learn of it, we remove the content, suspend the account and report it to the competent authorities, as the law requires. Members must be at least ${MINIMUM_AGE}.`,
          `Report a concern in the app or to our child safety contact, ${contactEmail}. Never copy or forward such material. If a child is in immediate danger, call the police first.`,
        ],
      },
      {
        heading: 'Protecting yourself',
        paragraphs: [
          'You can report a post, comment, message, profile, live or a reply from Wisp. The person you report is not told who reported them.',
          'You can also block someone, make your account private and choose who can message you.',
        ],
      },
      {
        heading: 'How we enforce them',
        paragraphs: [
          `A filter checks posted text, and our moderators review reports. They may hide content, end a live or suspend an account. To contest a decision, write to ${contactEmail}.`,
        ],
      },
      {
        heading: 'Wisp and moments of crisis',
        paragraphs: [
          'Messages to Wisp are checked automatically for signs of suicide, self-harm and eating disorders. When one is found, Wisp shows how to reach crisis support. The check can miss things, and no person is alerted: we count these referrals without names.',
          'Wisp is not an emergency service. If you or someone else is in danger, call your local emergency number.',
        ],
      },
    ],
  };
}

export function buildFrenchSafetyStandards({ name, contactEmail }: Operator): LegalText {
  return {
    title: 'Règles de sécurité',
    summary: `Ces règles valent partout sur Afterglow\u00a0: profils, publications, hubs, messages et lives. ${name} veille à leur respect.`,
    sections: [
      {
        heading: 'Ce qui est interdit',
        paragraphs: [
          'Traitez les autres avec respect. Il est interdit de diffuser ou d’encourager\u00a0:',
        ],
        items: [
          'le harcèlement, l’intimidation, les menaces ou la haine\u00a0;',
          'les contenus sexuellement explicites ou les images intimes partagées sans consentement\u00a0;',
          'la violence crue, le terrorisme ou l’extrémisme violent\u00a0;',
          'le suicide, l’automutilation ou les troubles alimentaires, même si vous pouvez toujours parler de votre vécu et demander de l’aide\u00a0;',
          'les arnaques, le spam, l’usurpation d’identité ou les produits illicites\u00a0;',
          'la divulgation d’informations privées sur autrui.',
        ],
      },
      {
        heading: 'Protection de l’enfance',
        paragraphs: [
          'Afterglow interdit toute forme d’abus et d’exploitation sexuels d’enfants. Cela couvre tout contenu sexuel impliquant une personne de moins de 18 ans, qu’il soit réel, dessiné ou généré, ainsi que le pédopiégeage, la sextorsion, la traite et les propos sexuels visant des mineurs.',
          `Dès que nous en avons connaissance, nous retirons le contenu, suspendons le compte et saisissons les autorités compétentes, conformément à la loi. Les membres doivent avoir au moins ${MINIMUM_AGE} ans.`,
          `Signalez toute inquiétude dans l’application ou à notre contact pour la protection de l’enfance, ${contactEmail}. Ne copiez et ne transférez jamais de tels contenus. Si un enfant est en danger immédiat, appelez d’abord la police.`,
        ],
      },
      {
        heading: 'Vous protéger',
        paragraphs: [
          'Vous pouvez signaler une publication, un commentaire, un message, un profil, un live ou une réponse de Wisp. La personne signalée ne sait pas qui l’a signalée.',
          'Vous pouvez aussi bloquer quelqu’un, rendre votre compte privé et choisir qui peut vous écrire.',
        ],
      },
      {
        heading: 'Comment nous les appliquons',
        paragraphs: [
          `Un filtre vérifie les textes publiés et notre équipe de modération examine les signalements. Elle peut masquer un contenu, arrêter un live ou suspendre un compte. Pour contester une décision, écrivez à ${contactEmail}.`,
        ],
      },
      {
        heading: 'Wisp et les moments de crise',
        paragraphs: [
          'Les messages adressés à Wisp sont analysés automatiquement pour repérer des signes d’idées suicidaires, d’automutilation ou de troubles alimentaires. Wisp indique alors comment joindre un service d’aide. Cette détection peut échouer et personne n’est alerté\u00a0: nous comptons ces orientations sans aucun nom.',
          'Wisp n’est pas un service d’urgence. Si vous ou une autre personne êtes en danger, appelez les secours.',
        ],
      },
    ],
  };
}
