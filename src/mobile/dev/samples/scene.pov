// Scene of the sample clips and the sign-in artwork, for POV-Ray 3.7. Lengths are centimetres.
//
//   povray scene.pov +W720 +H1280 +A0.2 +R3 -J +L<directory of NotoSerif-Regular.ttf> \
//     Declare=Shot=1 Declare=Palette=0 +K0.5
//
// Shot: 0 wide, 1 orbit, 2 close-up, 3 box. Palette: 0 teal, 1 terracotta, 2 mustard.
// The clock (+K, 0 to 1) moves the camera. Declare=IsDepthPass=1 draws the distance from the
// camera instead, 0.25 at the mug. The clips are a few frames each, reprojected to 30 fps and
// blurred by that distance.
#version 3.7;
#ifndef (Shot) #declare Shot = 1; #end
#ifndef (Palette) #declare Palette = 0; #end
#ifndef (IsDepthPass) #declare IsDepthPass = 0; #end

global_settings {
  assumed_gamma 1
  max_trace_level 4
  adc_bailout 0.02
  #if (!IsDepthPass)
    radiosity {
      pretrace_start 0.04 pretrace_end 0.008 count 70 nearest_count 8 error_bound 0.9
      recursion_limit 1 always_sample off gray_threshold 0.25
    }
  #end
}

#declare GlazeColors = array[3] { <0.012, 0.17, 0.18>, <0.62, 0.11, 0.04>, <0.8, 0.42, 0.03> }
#declare WallColors = array[3] { <0.74, 0.58, 0.43>, <0.8, 0.46, 0.38>, <0.1, 0.2, 0.3> }
#declare GlazeColor = GlazeColors[Palette];
#declare Cream = <0.8, 0.73, 0.62>;

#switch (Shot)
  #case (0) #declare Target = <0.8, 9, 0>; #declare Orbit = <15 + 2 * clock, 8 - 5 * clock, 72 - 12 * clock>; #break
  #case (1) #declare Target = <1, 7.8, 0>; #declare Orbit = <25, 10 - 20 * clock, 45>; #break
  #case (2) #declare Target = <0.9, 8, -0.6>; #declare Orbit = <54 + 6 * clock, -16 + 12 * clock, 33 - 4 * clock>; #break
  #case (3) #declare Target = <-2.2, 10, 5>; #declare Orbit = <15, -4 + 11 * clock, 62 - 3 * clock>; #break
#end
#declare Eye = Target + vrotate(-z * Orbit.z, <Orbit.x, Orbit.y, 0>);
camera { location Eye right x * 9 / 16 up y angle 24 look_at Target }

#macro ApplySurface(Surface)
  #if (IsDepthPass)
    texture {
      pigment { spherical color_map { [0 rgb 1] [1 rgb 0] } scale 4 * vlength(Eye - 8 * y) translate Eye }
      finish { emission 1 diffuse 0 ambient 0 }
    }
  #else
    texture { Surface } interior { ior 1.5 }
  #end
#end
#macro ApplyMatte(Tint)
  #local Matte = texture { pigment { rgb Tint } finish { diffuse 0.85 specular 0.04 roughness 0.08 } }
  ApplySurface(Matte)
#end

#if (!IsDepthPass)
  // Morning sun through a window, whose bars cast the shadows on the wall and the table.
  #declare Sun = <-250, 165, -75>;
  light_source { Sun rgb <1.75, 1.48, 1.12> area_light x * 15, y * 15, 5, 5 adaptive 0 circular orient jitter }
  union {
    #for (Index, -2, 2)
      box { <-1.3, -90, 0>, <1.3, 90, 1> translate x * (Index * 34 + 17) }
      box { <-90, -1.3, 0>, <90, 1.3, 1> translate y * (Index * 46 + 31) }
    #end
    translate -z * 110 rotate <32.3, 73.3, 0> no_image no_reflection no_radiosity
  }
  // A bright card that only the glaze sees, for a soft highlight.
  box {
    <-34, 0, -7>, <-7, 0.01, 7>
    pigment { cylindrical cubic_wave color_map { [0 rgbt 1] [1 rgb <1, 0.95, 0.86>] } scale <13.5, 1, 7> translate -x * 20.5 }
    finish { emission 7 diffuse 0 } rotate -y * 6 no_image no_shadow no_radiosity
  }
  background { rgb <0.46, 0.46, 0.49> }
#end

#declare Oak = texture {
  pigment {
    average
    pigment_map {
      [1 wood color_map { [0 rgb <0.5, 0.28, 0.125>] [0.7 rgb <0.42, 0.215, 0.09>] [1 rgb <0.25, 0.115, 0.045>] }
        warp { turbulence 0.55 octaves 3 } scale <1.7, 1.7, 26> rotate <2, 0, 0> translate <9, 5, 0>]
      [1 granite color_map { [0 rgb <0.55, 0.32, 0.15>] [0.9 rgb <0.2, 0.09, 0.035>] } scale <2.2, 2.2, 60>]
    }
    rotate y * 72
  }
  finish { diffuse 0.8 specular 0.1 roughness 0.04 }
}
plane { y, 0 ApplySurface(Oak) }
box { <-70, 0, 42>, <120, 110, 43> ApplyMatte(WallColors[Palette]) }

// The mug: speckled glaze between an unglazed foot and a cream rim.
#declare Gloss = finish { diffuse 0.85 specular 0.35 roughness 0.004 reflection { 0.015, 0.8 fresnel } conserve_energy }
#macro DefineGlaze(Tint)
  pigment { bozo scale 0.1 color_map { [0.76 rgb Tint] [0.86 rgb Tint * <0.4, 0.25, 0.2>] } }
  normal { bumps 0.012 scale <2.4, 0.7, 2.4> } finish { Gloss }
#end
#declare Stoneware = texture {
  gradient y
  texture_map {
    [0.27 pigment { granite scale 0.1 color_map { [0 rgb <0.74, 0.6, 0.44>] [1 rgb <0.48, 0.35, 0.23>] } } finish { diffuse 0.85 }]
    [0.272 DefineGlaze(GlazeColor * 0.45) scale 0.1]
    [0.34 DefineGlaze(GlazeColor) scale 0.1]
    [0.8 DefineGlaze(GlazeColor * 1.1 + 0.01) scale 0.1]
    [0.88 DefineGlaze(GlazeColor * 0.9 + Cream * 0.16) scale 0.1]
    [0.93 DefineGlaze(Cream) scale 0.1]
  }
  scale 0.5 warp { turbulence 0.022 octaves 3 lambda 3 } scale 20
}
union {
  difference { cylinder { y * 2.4, y * 9.2, 4.4 } cylinder { y * 2, y * 10, 3.92 } }
  torus { 4.16, 0.24 translate y * 9.2 }
  torus { 2.6, 1.8 translate y * 2.4 }
  intersection { torus { 2.05, 0.45 scale <1.12, 1.7, 1> rotate x * 90 translate <5.1, 5.8, 0> } plane { -x, -4.1 } }
  rotate y * 14 ApplySurface(Stoneware)
}
#declare Cork = texture { pigment { granite scale 1.2 color_map { [0 rgb <0.2, 0.1, 0.045>] [0.8 rgb <0.06, 0.028, 0.014>] } } }
union { cylinder { 0, y * 0.6, 5.2 } torus { 5.2, 0.3 translate y * 0.3 } ApplySurface(Cork) }

// A latte with a layered heart.
#declare Foam = <0.86, 0.77, 0.62>;
#declare Crema = <0.52, 0.23, 0.065>;
#declare Latte = texture {
  pigment {
    function { min(0.999, sqrt(x * x + pow(1.12 * z + 0.75 - 0.85 * pow(abs(x), 0.62), 2)) / 5) }
    color_map {
      [0.15 rgb Foam] [0.18 rgb Crema * 1.2] [0.21 rgb Foam] [0.28 rgb Foam] [0.31 rgb Crema * 1.1]
      [0.34 rgb Foam] [0.43 rgb Foam] [0.47 rgb Crema * 0.62] [0.6 rgb Crema] [0.95 rgb Crema * <0.5, 0.38, 0.3>]
    }
    warp { turbulence 0.13 octaves 5 omega 0.6 }
  }
  normal { bumps 0.12 scale 0.05 } finish { diffuse 0.78 specular 0.12 roughness 0.03 }
}
disc { y * 8.8, y, 3.95 ApplySurface(Latte) }

#declare Roast = texture {
  pigment { bozo color_map { [0 rgb <0.05, 0.017, 0.007>] [1 rgb <0.13, 0.048, 0.018>] } }
  normal { wrinkles 0.25 scale 0.2 } finish { diffuse 0.8 specular 0.25 roughness 0.02 }
}
#declare Bean = difference {
  sphere { 0, 1 scale <0.66, 0.36, 0.48> }
  box { <-1, 0.12, -0.04>, <1, 1, 0.04> }
  bounded_by { sphere { 0, 0.67 } }
}
#declare Random = seed(12);
#for (Index, 0, 17)
  object {
    Bean rotate <rand(Random) * 40 - 20, rand(Random) * 360, 0>
    translate <6.4 + pow(mod(Index * 0.38, 1), 1.5) * (4 + 6 * rand(Random)), 0.35, 0> rotate y * (40 + Index * 7) ApplySurface(Roast)
  }
#end

// A vase of eucalyptus and two books.
#declare VasePosition = <(Shot = 3 ? 7.5 : -6), 0, 25>;
blob {
  threshold 0.5 sphere { y * 4.3, 8.6, 1 } cylinder { y * 7, y * 12, 2.7, 1 }
  translate VasePosition ApplyMatte(Cream)
}
#for (Stem, 0, 4)
  union {
    #declare Previous = y * 11;
    #for (Index, 1, 10)
      #declare Point = <pow(Index, 1.8) * (0.06 + 0.022 * Stem), 11 + Index * (2.1 - 0.2 * Stem), 0>;
      cylinder { Previous, Point, 0.07 }
      #if (Index > 2) #for (Side, 0, 1)
        sphere {
          x, 1 scale <1.2, 0.04, 0.95> * (1.2 - Index * 0.055)
          rotate <rand(Random) * 90 - 45, 0, 20 + rand(Random) * 35> rotate y * (Index * 80 + Side * 180) translate Point
        }
      #end #end
      #declare Previous = Point;
    #end
    rotate y * (Stem * 165 + 30) translate VasePosition ApplyMatte(<0.13, 0.23, 0.12>)
  }
#end
#if (Shot != 3) #for (Index, 0, 1)
  #declare Placement = transform { rotate y * (28 - 12 * Index) translate <17, 2.3 * Index, 23> }
  box { <-7.7, 0.2, -5.7>, <7.7, 2.1, 5.8> transform Placement ApplyMatte(Cream) }
  difference {
    box { <-8, 0, -6>, <8, 2.3, 6> } box { <-9, 0.2, -7>, <9, 2.1, 5.8> }
    transform Placement ApplyMatte((Index ? <0.5, 0.15, 0.07> : <0.07, 0.09, 0.08>))
  }
#end #end

#macro PlaceText(Words, Size, Height)
  #local Line = text { ttf "NotoSerif-Regular.ttf" Words 0.02, 0 scale Size }
  object { Line translate <-(min_extent(Line).x + max_extent(Line).x) / 2, Height, -6.1> }
#end
#if (Shot = 3)
  #declare Placement = transform { rotate y * 12 translate <-3.6, 0, 13.5> }
  union { box { <-6.4, 0, -5.9>, <6.4, 19, 6> } box { <-6.55, 17.4, -6.05>, <6.55, 19.4, 6.1> } transform Placement ApplyMatte(<0.52, 0.34, 0.18>) }
  box { <-5.3, 9.4, -6>, <5.3, 16.5, -5.9> transform Placement ApplyMatte(GlazeColor * 0.7) }
  union {
    PlaceText("Morning", 2.1, 13.9) PlaceText("Mug", 2.1, 11.7) PlaceText("S T O N E W A R E", 0.62, 10.1)
    transform Placement ApplyMatte(Cream) no_shadow
  }
#end
