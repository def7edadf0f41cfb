import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

const RIDERS = [
  { jacketColor: '#22c55e', transform: 'translate(430 1022) rotate(-19) scale(1.4)' },
  { jacketColor: '#fbbf24', transform: 'translate(480 857) rotate(1) scale(-0.8 0.8)' },
  { jacketColor: '#7dd3fc', transform: 'translate(330 771) rotate(-3) scale(0.54)' },
];

/** Three riders on a ghat road at dawn, the same in both themes. Fills its parent, cropped from the top. */
export function SignInArt(): ReactNode {
  const id = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 -300 780 1420"
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={`${id}-dawn`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor="#0f172a" />
            <Stop offset="0.58" stopColor="#134152" />
            <Stop offset="0.78" stopColor="#3f8f86" />
            <Stop offset="0.95" stopColor="#fcd48a" />
          </LinearGradient>
          <LinearGradient id={`${id}-hill`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#15803d" />
            <Stop offset="0.8" stopColor="#053321" />
          </LinearGradient>
          <LinearGradient id={`${id}-beam`}>
            <Stop offset="0" stopColor="#fde68a" stopOpacity=".8" />
            <Stop offset="1" stopColor="#fde68a" stopOpacity="0" />
          </LinearGradient>
        </Defs>
        <Path fill="#0f172a" d="M0-300H780V10H0Z" />
        <Path fill={`url(#${id}-dawn)`} d="M0 0H780V640H0Z" />
        <Path fill="#fef3c7" d="M448 560a52 52 0 1 0 104 0a52 52 0 1 0 -104 0Z" />
        <Path
          fill="#4c9f8e"
          d="M0 540L72 495Q90 484 110 498L170 538Q190 552 210 544L270 520Q290 512 322 530L418 582Q450 600 474 593L546 573Q570 566 592 551L658 505Q680 490 700 500L780 540V760H0Z"
        />
        <Path
          fill="#1f7566"
          d="M0 580L53 603Q70 610 96 598L154 572Q180 560 218 578L302 618Q340 636 383 632L477 624Q520 620 549 608L611 582Q640 570 674 584L780 630V800H0Z"
        />
        <Path
          fill={`url(#${id}-hill)`}
          d="M0 720Q90 700 180 660T330 634Q390 644 450 642T610 660T780 690V1160H0Z"
        />
        <Path fill="#052e16" opacity=".25" d="M0 800Q160 720 380 730T780 750V1160H0Z" />
        <Path fill="#052e16" opacity=".3" d="M0 930Q200 870 420 890T780 820V1160H0Z" />
        <Path
          fill="#475569"
          stroke="#cbd5e1"
          strokeWidth="2.5"
          d="M423 1207C369 1140 381 1096 413 1063C446 1030 504 1009 563 990C647 960 694 928 692 892C685 854 621 838 542 835C439 831 341 834 269 822C218 814 210 803 210 802C207 798 226 785 273 781C351 775 432 775 496 762C534 753 557 740 553 725C546 710 520 703 486 701C441 698 401 698 374 693C341 684 343 683 377 674C424 669 438 655 441 644L431 642C426 653 416 661 374 666C333 665 311 696 366 705C399 712 439 712 483 715C513 717 525 725 523 727C524 729 518 736 484 742C428 753 349 753 267 759C214 763 173 774 162 797C155 823 192 842 251 853C339 870 441 865 538 869C609 872 625 889 620 894C621 901 593 923 517 940C456 956 379 972 302 1008C224 1044 151 1100 77 1193Z"
        />
        <Path
          fill="none"
          stroke="#fde68a"
          strokeWidth="4"
          strokeDasharray="24 22"
          d="M250 1200C270 1040 420 1000 540 965C700 918 690 858 540 852"
        />
        <Path
          fill="none"
          stroke="#fde68a"
          strokeWidth="2"
          strokeDasharray="12 13"
          d="M540 852C440 848 340 852 260 838C150 818 170 778 270 770C350 764 430 764 490 752C562 737 548 712 485 708C440 705 400 705 370 699"
        />
        <Path
          fill="#04271a"
          d="M50 880l35 75h-15L100 1030H0l30 -75h-15ZM122 898l24 51h-10L156 1000H88l20 -51h-10ZM730 942l39 84h-17L786 1110H674l34 -84h-17ZM650 1012l25 54h-11L686 1120H614l22 -54h-11ZM90 730l14 30h-6L110 790H70l12 -30h-6ZM126 728l10 21h-4L140 770H112l8 -21h-4ZM640 720l14 30h-6L660 780H620l12 -30h-6ZM678 748l11 24h-5L694 796H662l10 -24h-5Z"
        />
        {RIDERS.map(({ jacketColor, transform }) => (
          <G key={jacketColor} transform={transform} strokeLinecap="round" strokeLinejoin="round">
            <Path fill={`url(#${id}-beam)`} d="M24-39L130-42V2Z" />
            <Path
              fill="none"
              stroke="#020617"
              strokeWidth="6"
              d="M-28-2a11 11 0 1 0-.1 0M28-2a11 11 0 1 0-.1 0M28-13L15-45"
            />
            <Path fill="#f8fafc" d="M-40-36l30 3 12-7 22-2v9L8-14h-20l-9-12Z" />
            <Path fill="none" stroke="#020617" strokeWidth="8" d="M-14-38l15 7-6 14" />
            <Path fill={jacketColor} d="M-22-37q0-20 14-25l11 11 13 3-1 6-16-3-6 9Z" />
            <Path fill="#f8fafc" d="M-2-58a9 9 0 1 0-.1 0" />
            <Path stroke="#020617" strokeWidth="5" d="M0-68l5 1" />
          </G>
        ))}
      </Svg>
    </View>
  );
}
