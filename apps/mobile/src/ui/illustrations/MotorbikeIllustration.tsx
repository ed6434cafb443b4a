import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from './palette';

const SPOKE_ANGLES = [14, 86, 158, 230, 302];

function Wheel({ centerX }: { centerX: number }): ReactNode {
  return (
    <G transform={`translate(${centerX} 246)`}>
      <Circle r={50} fill={PALETTE.black} />
      <Circle r={35} fill={PALETTE.darkGrey} />
      <Circle r={35} fill="none" stroke={PALETTE.lightGrey} strokeWidth={3} />
      <Circle r={21} fill="none" stroke={PALETTE.grey} strokeWidth={6} />
      {SPOKE_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M-3 -6 L-6 -33 H6 L3 -6Z"
          fill={PALETTE.lightGrey}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={9} fill={PALETTE.lightGrey} />
    </G>
  );
}

function Suspension(): ReactNode {
  return (
    <>
      <Path d="M128 236 L150 178" stroke={PALETTE.yellow} strokeWidth={11} strokeDasharray="4 3" />
      <Path d="M110 230 L218 222 L222 252 L114 263 A16 16 0 0 1 110 230Z" fill={PALETTE.darkGrey} />
      <Circle cx={116} cy={246} r={7} fill={PALETTE.lightGrey} />
      <Path d="M378 246 L350 168" stroke={PALETTE.lightGrey} strokeWidth={11} strokeLinecap="round" />
      <Path d="M378 246 L366 212" stroke={PALETTE.darkGrey} strokeWidth={14} strokeLinecap="round" />
      <Circle cx={378} cy={246} r={4} fill={PALETTE.lightGrey} />
      <Path
        d="M334 208 C352 184 398 180 424 208 C404 201 384 202 372 208 L364 224 C356 214 346 209 334 208Z"
        fill={PALETTE.darkTeal}
      />
      <Path d="M72 160 L48 206 L56 210 L90 168Z" fill={PALETTE.black} />
    </>
  );
}

function Body(): ReactNode {
  return (
    <>
      <Path
        d="M96 168 L236 164 C246 184 256 196 272 196 C286 196 292 178 294 150 L300 114 L332 112 L346 180 C326 196 316 222 316 256 Q316 263 308 263 L206 263 Q194 263 188 252 C174 216 146 186 96 168Z"
        fill={PALETTE.deepTeal}
      />
      <Path
        d="M44 134 L150 140 L236 158 C242 174 246 188 244 200 C242 214 228 226 208 228 C196 229 188 224 180 215 C156 190 116 176 72 166 C58 162 48 148 44 134Z"
        fill={PALETTE.teal}
      />
      <Path
        d="M72 166 C124 166 190 178 244 200 C242 214 228 226 208 228 C196 229 188 224 180 215 C156 190 116 176 72 166Z"
        fill={PALETTE.darkTeal}
      />
      <Path d="M84 146 C130 148 190 162 232 176 L230 168 C190 156 130 144 84 146Z" fill={PALETTE.lightTeal} />
      <Path d="M44 134 L72 137 L62 149 L50 148Z" fill={PALETTE.orange} />
      <Path
        d="M200 246 L280 244 C296 242 304 232 308 216 L321 218 C317 230 316 242 316 256 Q316 263 308 263 L208 263Z"
        fill={PALETTE.darkTeal}
      />
      <Path d="M218 240 H278" stroke={PALETTE.lightGrey} strokeWidth={4} strokeLinecap="round" />
    </>
  );
}

function Seat(): ReactNode {
  return (
    <>
      <Path
        d="M104 132 C104 122 112 118 124 119 L152 122 C164 124 166 136 180 138 L218 140 C234 141 242 150 241 164 C212 162 150 146 104 140Z"
        fill={PALETTE.black}
      />
      <Path
        d="M118 125 L150 128 C160 130 164 141 178 143 L216 146"
        fill="none"
        stroke={PALETTE.darkGrey}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}

function TopCase(): ReactNode {
  return (
    <>
      <Path d="M40 122 H100 L108 138 L92 138 L88 130 H44Z" fill={PALETTE.darkGrey} />
      <Path
        d="M22 84 C22 68 32 60 48 60 H84 C98 60 104 68 105 80 L106 110 Q106 122 94 122 H42 C30 122 24 112 22 84Z"
        fill={PALETTE.deepTeal}
      />
      <Path d="M22 86 C21 68 32 60 48 60 H84 C98 60 104 68 105 80 V86Z" fill={PALETTE.teal} />
      <Path
        d="M36 71 C40 67 46 67 52 67 H78"
        fill="none"
        stroke={PALETTE.lightTeal}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect x={22} y={92} width={16} height={7} rx={3} fill={PALETTE.orange} />
      <Rect x={102} y={80} width={11} height={30} rx={5} fill={PALETTE.black} />
    </>
  );
}

function Cockpit(): ReactNode {
  return (
    <>
      <Path
        d="M366 122 C356 88 338 58 314 38 C308 35 304 40 306 46 L330 116Z"
        fill={PALETTE.lightBlue}
        opacity={0.8}
      />
      <Path
        d="M318 54 C332 70 342 86 349 104"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.85}
      />
      <Path d="M316 116 L302 92" stroke={PALETTE.darkGrey} strokeWidth={13} strokeLinecap="round" />
      <Path d="M304 91 L272 94" stroke={PALETTE.black} strokeWidth={10} strokeLinecap="round" />
      <Path d="M298 88 L290 66" stroke={PALETTE.black} strokeWidth={3.5} strokeLinecap="round" />
      <Rect
        x={277}
        y={52}
        width={20}
        height={14}
        rx={6}
        fill={PALETTE.black}
        transform="rotate(-12 287 59)"
      />
    </>
  );
}

function Fairing(): ReactNode {
  return (
    <>
      <Path
        d="M314 108 C336 104 358 110 374 124 C394 140 410 156 418 170 C420 176 416 180 408 180 C378 178 354 182 340 194 C332 201 325 210 321 220 L306 220 C316 190 320 150 314 108Z"
        fill={PALETTE.teal}
      />
      <Path
        d="M317 150 C340 166 376 172 418 172 C419 177 415 180 408 180 C378 178 354 182 340 194 C332 201 325 210 321 220 L306 220 C313 198 317 174 317 150Z"
        fill={PALETTE.darkTeal}
      />
      <Path
        d="M326 115 C342 114 356 119 368 129"
        fill="none"
        stroke={PALETTE.lightTeal}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M362 142 L394 143 C402 150 408 157 413 163 C392 163 374 156 362 142Z"
        fill={PALETTE.deepTeal}
      />
      <Path d="M373 147 L393 148 L403 158 C392 157 381 154 373 147Z" fill={PALETTE.lightYellow} />
      <Path d="M205 170 L193 188 H201 L197 202 L212 182 H203Z" fill={PALETTE.yellow} />
    </>
  );
}

/** The motorbike, as a group for an enclosing `Svg`, in a coordinate space of 450 × 310. */
export function MotorbikeIllustration({ isSeatOpen }: { isSeatOpen?: boolean }): ReactNode {
  return (
    <G>
      <Wheel centerX={116} />
      <Wheel centerX={378} />
      <Suspension />
      <Body />
      <G transform={isSeatOpen ? 'rotate(50 240 160)' : undefined}>
        <Seat />
      </G>
      <TopCase />
      <Cockpit />
      <Fairing />
    </G>
  );
}
