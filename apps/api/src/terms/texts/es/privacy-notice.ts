import type { LegalDocument } from '@garbi/shared';
import { BANK_FILE_MONTHS, EXPIRED_LINK_HOURS, RESTRICTED_RECORD_YEARS } from '../../retention-periods';
import { listDetails, type LegalFacts } from '../../legal-facts';

export function createSpanishPrivacyNotice(facts: LegalFacts): LegalDocument {
  const sections = [
    {
      heading: 'Quién es responsable',
      paragraphs: [
        'La empresa que gestiona Garbí es la responsable del tratamiento de tus datos personales. Puedes escribirnos sobre ellos desde Ayuda en la app.',
        ...listDetails({
          Responsable: facts.operatorLegalName,
          NIF: facts.operatorTaxId,
          Domicilio: facts.operatorAddress,
          Correo: facts.operatorEmail,
        }),
      ],
    },
    {
      heading: 'Qué datos guardamos',
      paragraphs: [
        'Tu cuenta: correo, nombre, fecha de nacimiento, teléfono, idioma, tu aceptación de las condiciones y los mensajes que nos envías.',
        'Tu carné: clase, número, fechas de expedición y caducidad, y una foto de cada cara.',
        'Tu domiciliación: titular de la cuenta, IBAN, y la hora, la dirección IP y el navegador de tu firma. Si la cuenta es de fuera del Espacio Económico Europeo, también su BIC y la dirección del titular.',
        'Tus alquileres: moto, aparcamientos, horas, seguro, coste y pagos. Sin estos datos no podemos alquilarte una moto.',
      ],
    },
    {
      heading: 'Ubicación',
      paragraphs: [
        'Con tu permiso, la app usa la ubicación de tu móvil mientras está abierta para mostrarte en el mapa, indicarte el camino y comprobar que estás cerca del aparcamiento. No la guardamos.',
        'Cada moto comunica su posición, su batería y su estado de carga. Guardamos su última posición, no el recorrido que has hecho.',
      ],
    },
    {
      heading: 'Para qué los usamos',
      paragraphs: [
        'Para ejecutar nuestro contrato: darte acceso, comprobar que puedes conducir, gestionar y cobrar los viajes y responderte. Para cumplir obligaciones legales: contabilidad, impuestos e identificación de quien conducía ante las autoridades de tráfico. Por nuestro interés legítimo en proteger las motos y defendernos de reclamaciones.',
        'Tu carné lo revisa una persona. No elaboramos perfiles, no enviamos publicidad ni vendemos tus datos.',
      ],
    },
    {
      heading: 'Quién los recibe',
      paragraphs: [
        'Nuestro banco y el tuyo, para los cobros; nuestra aseguradora, tras un accidente; las autoridades, cuando la ley lo exige; y los proveedores que alojan nuestros servidores y envían nuestro correo, siguiendo nuestras instrucciones.',
        'Mapbox, una empresa de Estados Unidos, dibuja el mapa. Recibe tu dirección IP y la zona que consultas, y ningún dato de tu cuenta.',
      ],
    },
    {
      heading: 'Cómo los protegemos',
      paragraphs: [
        'Las fotos del carné y los IBAN se guardan cifrados. Solo tú y nuestro equipo podéis ver tus fotos, y registramos cada vez que alguien del equipo abre una.',
      ],
    },
    {
      heading: 'Cuánto tiempo los guardamos',
      paragraphs: [
        `Guardamos tus datos mientras tengas una cuenta. Las fotos nuevas del carné sustituyen a las anteriores, y cada enlace de acceso se borra ${EXPIRED_LINK_HOURS} horas después de caducar.`,
        'Al eliminar tu cuenta se borran de inmediato tu perfil, tus fotos y tus mensajes. Los viajes y los pagos quedan en nuestra contabilidad, sin tu nombre.',
        `Si has hecho algún viaje, conservamos tu nombre, tu número de carné y tus órdenes de domiciliación, cifrados y bloqueados salvo para multas de tráfico y reclamaciones bancarias, hasta ${RESTRICTED_RECORD_YEARS} años después de tu último viaje. Los ficheros que enviamos al banco se conservan cifrados durante ${BANK_FILE_MONTHS} meses.`,
      ],
    },
    {
      heading: 'Tus derechos',
      paragraphs: [
        'En Perfil puedes ver y corregir tus datos, exportarlos y eliminar tu cuenta. También puedes pedirnos que limitemos su tratamiento u oponerte a él.',
        'Si nuestra respuesta no te satisface, puedes reclamar ante la Agencia Española de Protección de Datos (aepd.es).',
      ],
    },
  ];
  return { title: 'Aviso de privacidad', sections };
}
