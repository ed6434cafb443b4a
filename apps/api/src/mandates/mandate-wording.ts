import { PRE_NOTIFICATION_DAYS, type Language } from '@garbi/shared';

const MANDATE_WORDINGS: Record<Language, (creditorName: string) => string[]> = {
  en: (creditorName) => [
    `By signing this mandate form, you authorise (A) ${creditorName} to send instructions to your bank to debit your account and (B) your bank to debit your account in accordance with the instructions from the creditor.`,
    'As part of your rights, you are entitled to a refund from your bank under the terms and conditions of your agreement with your bank. A refund must be claimed within 8 weeks starting from the date on which your account was debited. Your rights are explained in a statement that you can obtain from your bank.',
    `You agree to be notified of each debit by email at least ${PRE_NOTIFICATION_DAYS} days before it is collected.`,
  ],
  es: (creditorName) => [
    `Mediante la firma de esta orden de domiciliación, autorizas (A) a ${creditorName} a enviar instrucciones a tu entidad para adeudar tu cuenta y (B) a tu entidad a efectuar los adeudos en tu cuenta siguiendo las instrucciones del acreedor.`,
    'Como parte de tus derechos, puedes obtener el reembolso de tu entidad en los términos y condiciones del contrato suscrito con ella. La solicitud de reembolso deberá efectuarse dentro de las 8 semanas que siguen a la fecha de adeudo en cuenta. Puedes obtener información adicional sobre tus derechos en tu entidad financiera.',
    `Aceptas que te avisemos de cada adeudo por correo electrónico al menos ${PRE_NOTIFICATION_DAYS} días antes del cobro.`,
  ],
  ca: (creditorName) => [
    `Mitjançant la signatura d’aquesta ordre de domiciliació, autoritzes (A) ${creditorName} a enviar instruccions a la teva entitat per fer càrrecs al teu compte i (B) la teva entitat a efectuar els càrrecs al teu compte seguint les instruccions del creditor.`,
    'Com a part dels teus drets, pots obtenir el reemborsament de la teva entitat segons els termes i les condicions del contracte que hi tens subscrit. La sol·licitud de reemborsament s’ha de fer dins de les 8 setmanes següents a la data del càrrec en compte. Pots obtenir més informació sobre els teus drets a la teva entitat financera.',
    `Acceptes que t’avisem de cada càrrec per correu electrònic almenys ${PRE_NOTIFICATION_DAYS} dies abans del cobrament.`,
  ],
};

/**
 * Returns the paragraphs that the rider signs: the authorisation and the refund notice that the SEPA Core scheme
 * requires, then the agreement that shortens its 14-day pre-notification period.
 */
export function getMandateWording(language: Language, creditorName: string): string[] {
  return MANDATE_WORDINGS[language](creditorName);
}
