import type { LegalDocument } from '@garbi/shared';
import { BANK_FILE_MONTHS, EXPIRED_LINK_HOURS, RESTRICTED_RECORD_YEARS } from '../../retention-periods';
import { listDetails, type LegalFacts } from '../../legal-facts';

export function createCatalanPrivacyNotice(facts: LegalFacts): LegalDocument {
  const sections = [
    {
      heading: 'Qui n’és responsable',
      paragraphs: [
        'L’empresa que gestiona Garbí és la responsable del tractament de les teves dades personals. Ens pots escriure sobre aquest tema des d’Ajuda a l’app.',
        ...listDetails({
          Responsable: facts.operatorLegalName,
          NIF: facts.operatorTaxId,
          Domicili: facts.operatorAddress,
          Correu: facts.operatorEmail,
        }),
      ],
    },
    {
      heading: 'Quines dades desem',
      paragraphs: [
        'El teu compte: correu, nom, data de naixement, telèfon, idioma, la teva acceptació de les condicions i els missatges que ens envies.',
        'El teu carnet: classe, número, dates d’expedició i de caducitat, i una foto de cada cara.',
        'La teva domiciliació: titular del compte, IBAN, i l’hora, l’adreça IP i el navegador de la teva signatura. Si el compte és de fora de l’Espai Econòmic Europeu, també el BIC i l’adreça del titular.',
        'Els teus lloguers: moto, aparcaments, hores, assegurança, cost i pagaments. Sense aquestes dades no et podem llogar cap moto.',
      ],
    },
    {
      heading: 'Ubicació',
      paragraphs: [
        'Amb el teu permís, l’app fa servir la ubicació del mòbil mentre és oberta per mostrar-te al mapa, indicar-te el camí i comprovar que ets a prop de l’aparcament. No la desem.',
        'Cada moto comunica la seva posició, la bateria i l’estat de càrrega. En desem l’última posició, no el recorregut que has fet.',
      ],
    },
    {
      heading: 'Per a què les fem servir',
      paragraphs: [
        'Per executar el nostre contracte: donar-te accés, comprovar que pots conduir, gestionar i cobrar els viatges i respondre’t. Per complir obligacions legals: comptabilitat, impostos i identificació de qui conduïa davant les autoritats de trànsit. Pel nostre interès legítim a protegir les motos i defensar-nos de reclamacions.',
        'El teu carnet el revisa una persona. No elaborem perfils, no enviem publicitat ni venem les teves dades.',
      ],
    },
    {
      heading: 'Qui les rep',
      paragraphs: [
        'El nostre banc i el teu, per als cobraments; la nostra asseguradora, després d’un accident; les autoritats, quan la llei ho exigeix; i els proveïdors que allotgen els nostres servidors i envien el nostre correu, seguint les nostres instruccions.',
        'Mapbox, una empresa dels Estats Units, dibuixa el mapa. Rep la teva adreça IP i la zona que consultes, i cap dada del teu compte.',
      ],
    },
    {
      heading: 'Com les protegim',
      paragraphs: [
        'Les fotos del carnet i els IBAN es desen xifrats. Només tu i el nostre equip podeu veure les teves fotos, i registrem cada vegada que algú de l’equip n’obre una.',
      ],
    },
    {
      heading: 'Quant de temps les conservem',
      paragraphs: [
        `Conservem les teves dades mentre tinguis un compte. Les fotos noves del carnet substitueixen les anteriors, i cada enllaç d’accés s’esborra ${EXPIRED_LINK_HOURS} hores després de caducar.`,
        'Quan elimines el compte s’esborren immediatament el perfil, les fotos i els missatges. Els viatges i els pagaments queden a la nostra comptabilitat, sense el teu nom.',
        `Si has fet algun viatge, conservem el teu nom, el número de carnet i les ordres de domiciliació, xifrats i bloquejats excepte per a multes de trànsit i reclamacions bancàries, fins a ${RESTRICTED_RECORD_YEARS} anys després del teu últim viatge. Els fitxers que enviem al banc es conserven xifrats durant ${BANK_FILE_MONTHS} mesos.`,
      ],
    },
    {
      heading: 'Els teus drets',
      paragraphs: [
        'A Perfil pots veure i corregir les teves dades, exportar-les i eliminar el compte. També ens pots demanar que en limitem el tractament o oposar-t’hi.',
        'Si la nostra resposta no et satisfà, pots reclamar davant l’Agència Espanyola de Protecció de Dades (aepd.es).',
      ],
    },
  ];
  return { title: 'Avís de privadesa', sections };
}
